import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

type MoreButtonProps = { name: string; disabled?: boolean; onPress: () => void };

/** Opens the sheet of actions for the thing with this name. */
export function MoreButton({ name, ...pressProps }: MoreButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="ellipsis-horizontal" label={t('common.more', { name })} {...pressProps} />
  );
}
