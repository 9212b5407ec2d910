import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { styled, YStack } from 'tamagui';

import { RADII, SHADOWS, SPACE } from '@/constants/metrics';

export const FloatingCard = styled(YStack, {
  borderRadius: '$card',
  backgroundColor: '$surface',
  boxShadow: SHADOWS.floating,
});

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
