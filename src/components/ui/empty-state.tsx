import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon, type IconName } from './icon';
import { Label } from './label';

type EmptyStateProps = { icon: IconName; message: string; children?: ReactNode };

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactNode {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$xs" padding="$sm">
      <Icon name={icon} size={32} tone="quiet" />
      <Label tone="quiet" textAlign="center">
        {message}
      </Label>
      {children}
    </YStack>
  );
}
