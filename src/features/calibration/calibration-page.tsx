import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { Label } from '@/components/ui/label';
import { Page } from '@/components/ui/page';
import { SteppedSlider } from '@/components/ui/stepped-slider';
import { Workbench } from '@/components/ui/workbench';
import { stopPlayback } from '@/features/playback/controller';
import { selectIsRunning } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { useSize } from '@/hooks/use-size';
import { LEAST_DELAY_MS, MOST_DELAY_MS } from '@/lib/rhythm/timing-windows';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { TapPad } from './tap-pad';

const LARGEST_PAD = 300;
const NUDGE_MS = 5;

export function CalibrationPage(): ReactNode {
  const { t } = useTranslation();
  const [room, measure] = useSize({ width: LARGEST_PAD, height: LARGEST_PAD });
  return (
    <Page title={t('calibration.title')}>
      <Label tone="quiet" marginHorizontal="$sm">
        {t('calibration.how')}
      </Label>
      <Workbench tools={<DelayControls />}>
        <View flex={1} minHeight={0} alignItems="center" justifyContent="center" onLayout={measure}>
          <TapPad size={Math.min(LARGEST_PAD, room.width, room.height)} />
        </View>
      </Workbench>
    </Page>
  );
}

function DelayControls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const delayMs = useAppSelector((state) => state.settings.calibrationMs);
  const isRunning = useAppSelector(selectIsRunning);
  const setDelay = (calibrationMs: number | null): void =>
    void dispatch(settingsChanged({ calibrationMs }));
  const name = t('calibration.delay');
  return (
    <SteppedSlider
      label={name}
      value={delayMs ?? 0}
      min={LEAST_DELAY_MS}
      max={MOST_DELAY_MS}
      step={NUDGE_MS}
      textOf={(ms) => t('common.setting', { name, value: t('calibration.ms', { ms }) })}
      onChange={setDelay}
      action={
        isRunning ? (
          <Chip label={t('common.stop')} isTinted onPress={() => dispatch(stopPlayback())} />
        ) : (
          <Chip
            label={t('calibration.reset')}
            disabled={delayMs === null}
            onPress={() => setDelay(null)}
          />
        )
      }
    />
  );
}
