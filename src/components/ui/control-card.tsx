import { createContext, type ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { styled, YStack } from 'tamagui';

import { RADII, SHADOWS, SPACE } from '@/constants/metrics';

export const FloatingCard = styled(YStack, {
  borderRadius: '$card',
  backgroundColor: '$surface',
  boxShadow: SHADOWS.floating,
});

/** The size of the place that a mode's card has to fill. */
export const CardSizeContext = createContext({ width: 0, height: 0 });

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
