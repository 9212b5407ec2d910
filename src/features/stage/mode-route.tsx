import { type ReactNode, use, useLayoutEffect } from 'react';

import { CardSizeContext, NO_CARD } from '@/components/ui/card-size';
import { enterMode } from '@/features/playback/controller';
import type { Mode } from '@/features/playback/slice';
import { useAppDispatch } from '@/store/hooks';

/**
 * Puts the app in a mode for as long as it is mounted, and shows that mode's card where there is
 * room.
 */
export function ModeRoute({ mode, children }: { mode: Mode; children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => {
    dispatch(enterMode(mode));
    return () => dispatch(enterMode('free'));
  }, [mode, dispatch]);
  return use(CardSizeContext) === NO_CARD ? null : children;
}
