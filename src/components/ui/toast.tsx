import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal, View } from 'tamagui';

import { SHADOWS, SPACE, WIDEST_CARD } from '@/constants/metrics';

import { Label } from './label';

const ABOVE_SHEETS = 1_000_000;

export function Toast({ message }: { message: string }): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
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
          role="alert"
          maxWidth={WIDEST_CARD}
          paddingHorizontal="$lg"
          paddingVertical={12}
          borderRadius="$card"
          backgroundColor="$night"
          boxShadow={SHADOWS.floating}
        >
          <Label tone="onNight" textAlign="center">
            {message}
          </Label>
        </View>
      </View>
    </Portal>
  );
}
