import type { ReactNode } from 'react';
import { View } from 'tamagui';

/** A thin track, filled from the left by a share from 0 to 1. */
export function FillBar({ share }: { share: number }): ReactNode {
  return (
    <View height={5} overflow="hidden" borderRadius="$capsule" backgroundColor="$hairline">
      <View height="100%" backgroundColor="$don" style={{ width: `${share * 100}%` }} />
    </View>
  );
}
