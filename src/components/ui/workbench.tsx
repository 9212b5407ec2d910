import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { useFrame } from '@/hooks/use-frame';

import { FloatingCard } from './control-card';

/** A page's main object with a card of tools: under it in portrait, and beside it in landscape. */
export function Workbench({
  tools,
  children,
}: {
  tools: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { columns } = useFrame();
  const gap = columns ? columns[1].left - columns[0].left - columns[0].width : '$sm';
  return (
    <View flex={1} flexDirection={columns ? 'row' : 'column'} gap={gap}>
      <View flex={1} justifyContent={columns ? 'center' : 'flex-start'}>
        {children}
      </View>
      <View flex={columns ? 1 : undefined} justifyContent="center">
        <FloatingCard padding="$md" gap="$sm">
          {tools}
        </FloatingCard>
      </View>
    </View>
  );
}
