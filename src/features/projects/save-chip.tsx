import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { useSheet } from '@/components/ui/use-sheet';
import { selectIsTaking } from '@/features/playback/slice';
import { useAppSelector } from '@/store/hooks';

import { SaveSheet } from './save-sheet';

export function SaveChip({ asCopy = false }: { asCopy?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isTaking = useAppSelector(selectIsTaking);
  const [sheet, open] = useSheet();
  const label = asCopy ? t('projects.saveCopy') : t('common.save');
  return (
    <>
      <Chip label={label} disabled={isTaking} isTinted={!asCopy} onPress={open} grows />
      <SaveSheet title={label} asCopy={asCopy} {...sheet} />
    </>
  );
}
