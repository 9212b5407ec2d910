import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { clamp } from '@/lib/numbers';

import { IconButton } from './icon-button';
import { Label } from './label';
import { Slider, type SliderProps } from './slider';

type SteppedSliderProps = Omit<SliderProps, 'valueText' | 'onSlide'> & {
  textOf: (value: number) => string;
  /** Stands beside the readout. */
  action?: ReactNode;
};

/** A readout over a slider between − and + buttons, for a value that has to be set exactly. */
export function SteppedSlider({
  textOf,
  action,
  onChange,
  ...slider
}: SteppedSliderProps): ReactNode {
  const { label: name, value, min = 0, max, step } = slider;
  const { t } = useTranslation();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function change(newValue: number): void {
    setDraggedValue(null);
    onChange(clamp(newValue, min, max));
  }

  return (
    <YStack gap="$sm">
      <XStack alignItems="center" justifyContent={action ? 'space-between' : 'center'}>
        <Label size={action ? 'heading' : 'title'} bold flexShrink={1}>
          {textOf(draggedValue ?? value)}
        </Label>
        {action}
      </XStack>
      <XStack gap="$xs">
        <IconButton
          icon="remove"
          ground="well"
          label={t('common.less', { name })}
          onPress={() => change(value - step)}
        />
        <Slider {...slider} valueText={textOf(value)} onSlide={setDraggedValue} onChange={change} />
        <IconButton
          icon="add"
          ground="well"
          label={t('common.greater', { name })}
          onPress={() => change(value + step)}
        />
      </XStack>
    </YStack>
  );
}
