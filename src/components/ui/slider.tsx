import { type ReactNode, useState } from 'react';
import { View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'tamagui';

import { DISABLED_OPACITY, SHADOWS, TOUCH_TARGET } from '@/constants/metrics';
import { useSize } from '@/hooks/use-size';
import { clamp } from '@/lib/numbers';

import { FillBar } from './fill-bar';

const KNOB = 20;
/**
 * A drag becomes the slider's once it has moved this far sideways, and not before: it may be a
 * scroll.
 */
const DRAG_START = 4;

export type SliderProps = {
  label: string;
  /** Whole numbers, like `min`, `max` and `step`. */
  value: number;
  min?: number;
  max: number;
  /** How far a screen reader moves it at a time. */
  step: number;
  valueText: string;
  disabled?: boolean;
  /** Called as the finger moves. */
  onSlide?: (value: number) => void;
  /** Called on release. */
  onChange: (value: number) => void;
  /** Drawn behind the track, at its width. */
  children?: ReactNode;
};

export function Slider(props: SliderProps): ReactNode {
  const { label, value, min = 0, max, step, valueText, disabled = false } = props;
  const { onSlide, onChange, children } = props;
  const [{ width }, measure] = useSize();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const share = clamp(((draggedValue ?? value) - min) / (max - min), 0, 1);

  function valueAt(x: number): number {
    return Math.round(min + clamp((x - KNOB / 2) / (width - KNOB), 0, 1) * (max - min));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-DRAG_START, DRAG_START])
    .onUpdate(({ x }) => {
      setDraggedValue(valueAt(x));
      onSlide?.(valueAt(x));
    })
    .onEnd(({ x }) => onChange(valueAt(x)))
    .onFinalize(() => setDraggedValue(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(KNOB / 2)
    .onStart(({ x }) => onChange(valueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <NativeView
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const change = actionName === 'increment' ? step : -step;
          if (!disabled) onChange(clamp(value + change, min, max));
        }}
        onLayout={measure}
        style={{
          flexGrow: 1,
          minWidth: 64,
          height: TOUCH_TARGET,
          opacity: disabled ? DISABLED_OPACITY : 1,
        }}
      >
        <View flex={1} justifyContent="center" marginHorizontal={KNOB / 2}>
          {children}
          <FillBar share={share} />
          <View
            position="absolute"
            width={KNOB}
            height={KNOB}
            marginLeft={-KNOB / 2}
            borderRadius="$capsule"
            backgroundColor="$knob"
            boxShadow={SHADOWS.knob}
            style={{ left: `${share * 100}%` }}
          />
        </View>
      </NativeView>
    </GestureDetector>
  );
}
