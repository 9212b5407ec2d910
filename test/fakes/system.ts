import { createEmitter } from '@/lib/emitter';

export function createFakeSystem(languages) {
  const phases = createEmitter();
  const system = {
    isAwake: false,
    onPhaseChange: phases.subscribe,
    languages: () => languages,
    keepAwake: (isOn) => void (system.isAwake = isOn),
    hapticTick() {},
    hideSplash() {},

    leaveApp() {
      phases.emit('inactive');
      phases.emit('background');
    },
    returnToApp: () => phases.emit('active'),
  };
  return system;
}
