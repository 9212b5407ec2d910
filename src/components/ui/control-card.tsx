import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { styled, YStack } from 'tamagui';

import { RADII, SHADOWS, SPACE } from '@/constants/metrics';

export const FloatingCard = styled(YStack, {
  borderRadius: '$card',
  backgroundColor: '$surface',
  boxShadow: SHADOWS.floating,
});

/** A floating card that fills its place, and scrolls where its controls need more. */
export function ControlCard({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  return (
    <FloatingCard flex={1}>
      <ScrollView
        ref={ref}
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
