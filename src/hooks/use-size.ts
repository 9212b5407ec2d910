import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** A view's size, and the `onLayout` that measures it. `estimate` stands until it has. */
export function useSize(
  estimate: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [measured, setMeasured] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden view measures zero, and should come back as it was.
    if (layout.width > 0) setMeasured({ width: layout.width, height: layout.height });
  }

  return [measured ?? estimate, measure];
}
