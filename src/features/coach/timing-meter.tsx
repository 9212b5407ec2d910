import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { Segments } from '@/components/ui/segments';
import { SheetChip } from '@/components/ui/sheet-chip';
import { METER_GRIDS, settingsChanged } from '@/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { EarlyLateBar } from './early-late-bar';
import type { TimedHit } from './judge';
import { summarise, type TimingSummary } from './summary';
import { SummaryLine } from './summary-line';
import { onTimedHit } from './timed-hits';

/** How the last run of the jiuchi went, from its Stop until the next Play. */
function useSummary(): TimingSummary | null {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.playback.source === 'jiuchi');
  const isCalibrated = useAppSelector((state) => state.settings.calibrationMs !== null);
  const [summary, setSummary] = useState<TimingSummary | null>(null);

  useEffect(() => {
    if (!isPlaying) return;
    const hits: TimedHit[] = [];
    const unsubscribe = dispatch(onTimedHit((hit) => hits.push(hit)));
    return () => {
      unsubscribe();
      setSummary(summarise(hits, isCalibrated));
    };
  }, [isPlaying, isCalibrated, dispatch]);

  const isOutdated = isCalibrated && summary?.meanLatenessMs === null;
  return isPlaying || isOutdated ? null : summary;
}

export function TimingMeter(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const grid = useAppSelector((state) => state.settings.meterGrid);
  const summary = useSummary();
  const name = t('meter.title');
  const reading = summary ? <SummaryLine summary={summary} /> : <EarlyLateBar />;
  return (
    <XStack flex={1} alignItems="center" gap="$sm" pointerEvents="box-none">
      {grid === 'off' ? (
        <Label size="small" tone="quiet" flex={1} pointerEvents="none">
          {name}
        </Label>
      ) : (
        reading
      )}
      <SheetChip name={name} value={t(`meter.grids.${grid}`)}>
        <Segments
          label={name}
          options={METER_GRIDS}
          value={grid}
          nameOf={(option) => t(`meter.grids.${option}`)}
          onChange={(meterGrid) => dispatch(settingsChanged({ meterGrid }))}
        />
        <Label size="small" tone="quiet">
          {t('meter.note')}
        </Label>
      </SheetChip>
    </XStack>
  );
}
