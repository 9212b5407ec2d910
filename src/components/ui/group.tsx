import type { ReactNode } from 'react';
import { styled, YStack } from 'tamagui';

import { Label } from './label';

/** A rounded card around the rows of a list or of related settings. */
export const Group = styled(YStack, {
  padding: '$xs',
  borderRadius: '$group',
  backgroundColor: '$surface',
});

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Label role="heading" size="heading" bold marginTop="$md" marginBottom="$sm" marginLeft="$xs">
      {children}
    </Label>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <GroupTitle>{title}</GroupTitle>
      <Group gap="$sm" paddingHorizontal="$md" paddingVertical={12}>
        {children}
      </Group>
    </>
  );
}
