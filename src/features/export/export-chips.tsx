import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { selectIsTaking } from '@/features/playback/slice';
import { useAppSelector } from '@/store/hooks';

export function ExportChips(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const chip = { disabled: useAppSelector(selectIsTaking), grows: true };
  return (
    <>
      <Chip label={t('export.title')} onPress={() => router.navigate('/export')} {...chip} />
      <Chip
        label={t('practiceTrack.title')}
        text={t('practiceTrack.short')}
        onPress={() => router.navigate('/practice-track')}
        {...chip}
      />
    </>
  );
}
