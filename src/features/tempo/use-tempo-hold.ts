import { useEffect, useRef, useState } from 'react';

import type { PressProps } from '@/components/ui/touchable';
import { clampTempo, HOLD_DELAY_MS, HOLD_REPEAT_MS, holdStep } from '@/lib/rhythm/tempo';

type Direction = 1 | -1;

type TempoHold = {
  /** Runs ahead of the real tempo while a button is held. */
  shownTempo: number;
  buttonProps: (direction: Direction) => Omit<PressProps, 'label'>;
};

export function useTempoHold(tempo: number, onChange: (tempo: number) => void): TempoHold {
  const [shownWhileHeld, setShownWhileHeld] = useState<number | null>(null);
  const heldTempo = useRef<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function hold(value: number | null): void {
    heldTempo.current = value;
    setShownWhileHeld(value);
  }

  function startRepeating(direction: Direction): void {
    let repeats = 0;
    const repeat = (): void => {
      repeats += 1;
      hold(clampTempo((heldTempo.current ?? tempo) + direction * holdStep(repeats)));
      timer.current = setTimeout(repeat, HOLD_REPEAT_MS);
    };
    clearTimeout(timer.current);
    timer.current = setTimeout(repeat, HOLD_DELAY_MS);
  }

  return {
    shownTempo: shownWhileHeld ?? tempo,
    buttonProps: (direction) => ({
      onPressIn: () => startRepeating(direction),
      onPress: () => {
        if (heldTempo.current === null) onChange(clampTempo(tempo + direction));
      },
      onPressOut: () => {
        clearTimeout(timer.current);
        if (heldTempo.current !== null) onChange(heldTempo.current);
        hold(null);
      },
    }),
  };
}
