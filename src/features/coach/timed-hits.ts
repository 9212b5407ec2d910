import { heardPosition } from '@/features/playback/heard-position';
import type { Unsubscribe } from '@/services/subscription';
import type { AppThunk } from '@/store';

import { rulerFor, type TimedHit } from './judge';

/** Tells of each hit that can be measured, after it has sounded. */
export function onTimedHit(listener: (hit: TimedHit) => void): AppThunk<Unsubscribe> {
  return (dispatch, getState, { drumKit }) =>
    drumKit.onStrike(({ clockMs }) => {
      const { playback, settings } = getState();
      const ruler = rulerFor(settings);
      const heardMs = dispatch(heardPosition(clockMs));
      // While a new tempo is being prepared, the old one is still what is heard.
      if (ruler && heardMs !== null && !playback.isPreparing) listener({ heardMs, ruler });
    });
}
