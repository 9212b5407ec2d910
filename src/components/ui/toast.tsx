import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal, View } from 'tamagui';

import { SHADOWS, SPACE, WIDEST_CARD } from '@/constants/metrics';

import { AlertText } from './alert-text';

const ABOVE_SHEETS = 1_000_000;

export function Toast({ message }: { message: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Portal zIndex={ABOVE_SHEETS}>
      <View
        position="absolute"
        left="$md"
        right="$md"
        bottom={insets.bottom + SPACE.md}
        alignItems="center"
        pointerEvents="none"
      >
        <View
          maxWidth={WIDEST_CARD}
          paddingHorizontal="$lg"
          paddingVertical={12}
          borderRadius="$card"
          backgroundColor="$night"
          boxShadow={SHADOWS.floating}
        >
          <AlertText tone="onNight" textAlign="center">
            {message}
          </AlertText>
        </View>
      </View>
    </Portal>
  );
}
