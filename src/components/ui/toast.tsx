import type { ReactNode } from 'react';
import { Portal, View } from 'tamagui';

import { ABOVE_SHEETS, SHADOWS, WIDEST_CARD } from '@/constants/metrics';
import { useFrame } from '@/hooks/use-frame';

import { AlertText } from './alert-text';

export function Toast({ message }: { message: string }): ReactNode {
  const { columns, content } = useFrame();
  // Over the header, where it hides neither a sheet's buttons nor the video beside it.
  const { left, top, width } = columns?.[0] ?? content;
  return (
    <Portal zIndex={ABOVE_SHEETS}>
      <View
        position="absolute"
        left={left}
        top={top}
        width={width}
        alignItems="center"
        pointerEvents="none"
      >
        <View
          maxWidth={WIDEST_CARD}
          paddingHorizontal="$lg"
          paddingVertical="$xs"
          minHeight="$touch"
          justifyContent="center"
          borderRadius="$card"
          backgroundColor="$night"
          boxShadow={SHADOWS.floating}
        >
          <AlertText size="small" bold tone="onNight" textAlign="center">
            {message}
          </AlertText>
        </View>
      </View>
    </Portal>
  );
}
