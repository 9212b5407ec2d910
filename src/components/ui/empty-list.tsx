import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import type { Reading } from '@/lib/storage/records';

import { Chip } from './chip';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';

type EmptyListProps = {
  reading: Reading;
  onRetry: () => void;
  /** Shown once the list is known to be empty. */
  children: ReactNode;
};

export function EmptyList({ reading, onRetry, children }: EmptyListProps): ReactNode {
  const { t } = useTranslation();
  if (reading === 'done') return children;
  return reading === 'pending' ? (
    <View padding="$lg">
      <Spinner />
    </View>
  ) : (
    <EmptyState icon="alert-circle-outline" message={t('common.readFailed')}>
      <Chip label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
