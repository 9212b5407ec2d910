import { useSyncExternalStore } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { FOLLOW_MS, heardPosition } from './heard-position';
import { selectIsRunning } from './slice';

/** A whole number worked out from the heard position, or null in silence. It renders on change. */
export function useHeardStep(stepAt: (heardMs: number) => number): number | null {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsRunning);

  function follow(onChange: () => void): () => void {
    const timer = isRunning ? setInterval(onChange, FOLLOW_MS) : undefined;
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(follow, () => {
    const heardMs = dispatch(heardPosition());
    return heardMs === null ? null : stepAt(heardMs);
  });
}
