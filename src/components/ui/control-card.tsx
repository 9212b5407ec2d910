import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { styled, YStack } from 'tamagui';

import { NARROW_CARD, RADII, SHADOWS, SPACE } from '@/constants/metrics';

export const FloatingCard = styled(YStack, {
  borderRadius: '$card',
  backgroundColor: '$surface',
  boxShadow: SHADOWS.floating,
});

/** The size of the place that a mode's card has to fill. */
export const CardSizeContext = createContext({ width: 0, height: 0 });

export function useIsCardNarrow(): boolean {
  const { fontScale } = useWindowDimensions();
  return use(CardSizeContext).width < NARROW_CARD * fontScale;
}

/** A floating card that fills its place, and scrolls where its controls need more. */
export function ControlCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <FloatingCard flex={1}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={{ borderRadius: RADII.card }}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'space-between',
          paddingHorizontal: SPACE.md,
          paddingVertical: SPACE.sm,
        }}
      >
        {children}
      </ScrollView>
    </FloatingCard>
  );
}
