import { MIX_FOLDER } from '@/lib/audio/scheduler';
import type { Wiring } from '@/store';

import { stopPlayback } from './controller';
import { selectIsRunning } from './slice';

export function wirePlayback(wiring: Wiring): void {
  const { dispatch, getState, watch, cache, scheduler, system } = wiring;
  // A mix is left behind when the app is killed during play.
  cache.removeFolder(MIX_FOLDER);
  watch(selectIsRunning, (isRunning) => system.keepAwake(isRunning));
  scheduler.onInterrupted(() => dispatch(stopPlayback()));
  system.onPhaseChange((phase) => {
    // An export is silent, and carries on when the app returns.
    if (phase === 'background' && getState().playback.source !== 'export') dispatch(stopPlayback());
  });
}
