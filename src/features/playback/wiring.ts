import type { Wiring } from '@/store';

import { stopPlayback } from './controller';
import { selectIsRunning } from './slice';

export function wirePlayback({ dispatch, getState, watch, scheduler, system }: Wiring): void {
  watch(selectIsRunning, (isRunning) => system.keepAwake(isRunning));
  scheduler.onInterrupted(() => dispatch(stopPlayback()));
  system.onPhaseChange((phase) => {
    // An export is silent, and carries on when the app returns.
    if (phase === 'background' && getState().playback.source !== 'export') dispatch(stopPlayback());
  });
}
