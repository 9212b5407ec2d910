import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { clamp } from '@/lib/numbers';

import { IconButton } from './icon-button';
import { Slider, type SliderProps } from './slider';

/** A slider between − and + buttons, for a value that has to be set exactly. */
export function SteppedSlider(props: SliderProps): ReactNode {
  const { label: name, value, min = 0, max, step, onChange } = props;
  const { t } = useTranslation();
  const moveBy = (change: number): void => onChange(clamp(value + change, min, max));
  return (
    <XStack gap="$xs">
      <IconButton
        icon="remove"
        ground="well"
        label={t('common.less', { name })}
        onPress={() => moveBy(-step)}
      />
      <Slider {...props} />
      <IconButton
        icon="add"
        ground="well"
        label={t('common.greater', { name })}
        onPress={() => moveBy(step)}
      />
    </XStack>
  );
}
