import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/ui/label';
import { SheetChip } from '@/components/ui/sheet-chip';
import { SteppedSlider } from '@/components/ui/stepped-slider';

import { NORMAL_SPEED, type Practice, speedsAmong } from './practice';

type SpeedChipProps = {
  practice: Practice;
  rates: number[];
  onChange: (practice: Practice) => void;
};

export function SpeedChip({ practice, rates, onChange }: SpeedChipProps): ReactNode {
  const { t } = useTranslation();
  const speeds = speedsAmong([...rates, practice.speed / NORMAL_SPEED]);
  const name = t('playAlong.speed');
  return (
    <SheetChip
      name={name}
      value={`${practice.speed}%`}
      isTinted={practice.speed !== NORMAL_SPEED}
      disabled={speeds.length === 1}
    >
      <SteppedSlider
        label={name}
        value={speeds.indexOf(practice.speed)}
        max={speeds.length - 1}
        step={1}
        textOf={(index) => `${speeds[index]}%`}
        onChange={(index) => onChange({ ...practice, speed: speeds[index] })}
      />
      <Label size="small" tone="quiet" textAlign="center">
        {t('playAlong.speedNote')}
      </Label>
    </SheetChip>
  );
}
