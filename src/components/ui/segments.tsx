import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { useSize } from '@/hooks/use-size';

import type { ChoiceProps } from './chip-group';
import { Label } from './label';
import { SlidingCapsule } from './sliding-capsule';
import { Touchable } from './touchable';

export function Segments<Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, nameOf, onChange } = props;
  const [{ width }, measure] = useSize();
  return (
    <XStack padding={2} borderRadius="$capsule" backgroundColor="$well">
      <XStack flex={1} role="radiogroup" aria-label={label} onLayout={measure}>
        <SlidingCapsule
          index={options.indexOf(value)}
          width={width / options.length}
          tone="raised"
        />
        {options.map((option) => (
          <Touchable
            key={String(option)}
            role="radio"
            label={nameOf(option)}
            isOn={option === value}
            onPress={() => onChange(option)}
            style={{ flex: 1, justifyContent: 'center' }}
          >
            <Label
              textAlign="center"
              bold={option === value}
              tone={option === value ? 'ink' : 'quiet'}
            >
              {nameOf(option)}
            </Label>
          </Touchable>
        ))}
      </XStack>
    </XStack>
  );
}
