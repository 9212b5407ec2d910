import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText } from '@/components/ui/alert-text';
import { Chip } from '@/components/ui/chip';

import type { TimingSummary } from './summary';

function verdictOf(meanLatenessMs: number | null): 'steady' | 'even' | 'early' | 'late' {
  if (meanLatenessMs === null) return 'steady';
  if (meanLatenessMs === 0) return 'even';
  return meanLatenessMs < 0 ? 'early' : 'late';
}

export function SummaryLine({ summary }: { summary: TimingSummary }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { percent, meanLatenessMs } = summary;
  return (
    <>
      <AlertText size="small" bold flex={1} maxFontSizeMultiplier={1.2} pointerEvents="none">
        {t(`meter.summary.${verdictOf(meanLatenessMs)}`, {
          percent,
          ms: Math.abs(meanLatenessMs ?? 0),
        })}
      </AlertText>
      {meanLatenessMs === null && (
        <Chip
          label={t('meter.calibrate')}
          isTinted
          onPress={() => router.navigate('/calibration')}
        />
      )}
    </>
  );
}
