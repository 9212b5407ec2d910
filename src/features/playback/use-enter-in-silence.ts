import { useLayoutEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';

import { stopPlayback } from './controller';

/** Stops the accompaniment on the way into a screen that has no Stop button for it. */
export function useEnterInSilence(): void {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => dispatch(stopPlayback()), [dispatch]);
}
