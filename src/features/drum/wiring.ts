import type { Wiring } from '@/store';

export function wireDrum({ getState, watch, drumKit, system }: Wiring): void {
  const loadCurrentDrum = (): void => void drumKit.load(getState().settings.currentDrum);
  let isReleased = false;

  drumKit.setVolume(getState().settings.drumVolume);
  loadCurrentDrum();
  watch((state) => state.settings.currentDrum, loadCurrentDrum);
  watch((state) => state.settings.drumVolume, drumKit.setVolume);

  // The system resumes any player that it paused, so none may outlive the foreground.
  system.onPhaseChange((phase) => {
    if (phase === 'background') drumKit.release();
    else if (isReleased) loadCurrentDrum();
    isReleased = phase === 'background';
  });
}
