import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/lib/layout/rect';

const SLOT = StyleSheet.create({
  // Touches that miss its controls fall through to the drum's rim.
  placed: { position: 'absolute', pointerEvents: 'box-none' },
  // Not `display: none`, which on iOS destroys the native views, with their gestures and video.
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', opacity: 0 },
});

type StageSlotProps = { rect?: Rect; staysMounted?: boolean; children: ReactNode };

/** A place on the drum screen, hidden when it has no rectangle. */
export function StageSlot({ rect, staysMounted, children }: StageSlotProps): ReactNode {
  if (!rect && !staysMounted) return null;
  return (
    <View collapsable={false} aria-hidden={!rect} style={rect ? [SLOT.placed, rect] : SLOT.hidden}>
      {children}
    </View>
  );
}
