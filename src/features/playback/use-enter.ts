import { useLayoutEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';

import { enterMode, stopPlayback } from './controller';
import type { Mode } from './slice';

/** For a mode's route. The mode ends with the route, even if that ends by crashing. */
export function useEnterMode(mode: Mode): void {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => {
    dispatch(enterMode(mode));
    return () => dispatch(enterMode('free'));
  }, [mode, dispatch]);
}

/** For a screen that has no Stop button. */
export function useEnterInSilence(): void {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => dispatch(stopPlayback()), [dispatch]);
}
