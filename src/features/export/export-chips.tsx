import { useRouter } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSizeContext, useIsCardNarrow } from '@/components/ui/card-size';
import { Chip } from '@/components/ui/chip';
import { ROOMY_CARD } from '@/constants/metrics';
import { selectIsTaking } from '@/features/playback/slice';
import { useAppSelector } from '@/store/hooks';

export function ExportChips(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const chip = { disabled: useAppSelector(selectIsTaking), grows: true };
  // A narrow card has a second row for its name. In between, the icon alone keeps to one row.
  const hasRoomForName = useIsCardNarrow() || use(CardSizeContext).width >= ROOMY_CARD;
  return (
    <>
      <Chip label={t('export.title')} onPress={() => router.navigate('/export')} {...chip} />
      <Chip
        icon="school-outline"
        label={t('practiceTrack.title')}
        text={hasRoomForName ? undefined : ''}
        onPress={() => router.navigate('/practice-track')}
        {...chip}
      />
    </>
  );
}
