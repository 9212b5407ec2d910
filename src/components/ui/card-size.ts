import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { NARROW_CARD } from '@/constants/metrics';

export const NO_CARD = { width: 0, height: 0 };

/** The size of the place that a mode's card has to fill. */
export const CardSizeContext = createContext(NO_CARD);

export function useIsCardNarrow(): boolean {
  const { fontScale } = useWindowDimensions();
  return use(CardSizeContext).width < NARROW_CARD * fontScale;
}
