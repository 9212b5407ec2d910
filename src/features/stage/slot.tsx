import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/lib/layout/rect';

const styles = StyleSheet.create({
  // Touches that miss its controls fall through to the drum's rim.
  placed: { position: 'absolute', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});

/** A place on the drum screen. With no rectangle it is hidden, but what it holds stays mounted. */
export function StageSlot({ rect, children }: { rect?: Rect; children: ReactNode }): ReactNode {
  return <View style={rect ? [styles.placed, rect] : styles.hidden}>{children}</View>;
}
