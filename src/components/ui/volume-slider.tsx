import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Icon } from './icon';
import { Label } from './label';
import { Slider } from './slider';

type VolumeSliderProps = {
  label: string;
  /** From 0 to 1. */
  volume: number;
  disabled?: boolean;
  onSlide?: (volume: number) => void;
  onChange: (volume: number) => void;
};

export function VolumeSlider({ volume, onSlide, onChange, ...rest }: VolumeSliderProps): ReactNode {
  const percent = Math.round(volume * 100);
  return (
    <Slider
      {...rest}
      value={percent}
      max={100}
      step={10}
      valueText={`${percent}%`}
      onSlide={(value) => onSlide?.(value / 100)}
      onChange={(value) => onChange(value / 100)}
    />
  );
}

/** A volume slider between a short caption and a speaker. */
export function VolumeRow({
  caption,
  ...slider
}: VolumeSliderProps & { caption: string }): ReactNode {
  return (
    <XStack alignItems="center" gap="$xs">
      <Label size="small" tone="quiet" minWidth="$touch" aria-hidden>
        {caption}
      </Label>
      <VolumeSlider {...slider} />
      <Icon name={slider.volume === 0 ? 'volume-mute' : 'volume-high'} size={18} tone="quiet" />
    </XStack>
  );
}
