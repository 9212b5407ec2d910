import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ButtonRow } from './button-row';
import { Chip } from './chip';

/** One choice among a few. */
export type ChoiceProps<Value> = {
  /** The accessible name of the whole choice. */
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf: (option: Value) => string;
  onChange: (option: Value) => void;
};

export function ChipGroup<Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, nameOf, onChange } = props;
  // Six never fit on one row, so they make two even ones.
  const minWidth = options.length > 5 ? '30%' : undefined;
  return (
    <ButtonRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        // The limit keeps a chip that wraps to a row of its own from filling it.
        // It is on a column, because on a phone a row with a growing child swells to its limit.
        <YStack key={String(option)} flexGrow={1} minWidth={minWidth} maxWidth="40%">
          <Chip
            role="radio"
            label={nameOf(option)}
            isOn={option === value}
            onPress={() => onChange(option)}
            grows
          />
        </YStack>
      ))}
    </ButtonRow>
  );
}
