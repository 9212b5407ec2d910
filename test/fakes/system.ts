import { createEmitter } from '@/lib/emitter';

export function createFakeSystem(languages) {
  const phases = createEmitter();
  const system = {
    isAwake: false,
    isSplashShowing: true,
    onPhaseChange: phases.subscribe,
    languages: () => languages,
    keepAwake: (isOn) => void (system.isAwake = isOn),
    hapticTick: jest.fn(),
    hideSplash: () => void (system.isSplashShowing = false),

    leaveApp() {
      phases.emit('inactive');
      phases.emit('background');
    },
    returnToApp: () => phases.emit('active'),
  };
  return system;
}
