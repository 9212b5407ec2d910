import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, QUICK_SPRING, TOUCH_TARGET } from '@/constants/metrics';
import { useServices } from '@/services/context';

const LONGEST_PRESS_MS = 600_000;

export type PressProps = {
  /** The accessible name. */
  label: string;
  /** What a screen reader says after the name. */
  hint?: string;
  role?: 'button' | 'tab' | 'radio' | 'switch';
  /** Whether it is selected, chosen or switched on. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
  /** Follows `onPress`, and also comes when the press is abandoned. */
  onPressOut?: () => void;
};

type TouchableProps = PressProps & {
  /** Not dimmed when disabled, because what it shows still matters. */
  staysBright?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * The base of every control. It takes its touches from gesture-handler, because on Android a
 * finger resting on the drum blocks React Native's own pressables.
 */
export function Touchable(props: TouchableProps): ReactNode {
  const { label, hint, role = 'button', isOn, disabled = false, style, children } = props;
  const { staysBright, onPress, onPressIn, onPressOut } = props;
  const { system } = useServices();
  const depth = useSharedValue(0);
  const isCheckable = role === 'radio' || role === 'switch';

  function press(): void {
    if (disabled) return;
    if (role !== 'button') system.hapticTick();
    onPress();
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONGEST_PRESS_MS)
    .onBegin(() => {
      if (disabled) return;
      depth.set(withSpring(1, QUICK_SPRING));
      onPressIn?.();
    })
    .onEnd((_, wasCompleted) => {
      if (wasCompleted) press();
    })
    .onFinalize(() => {
      depth.set(withSpring(0, QUICK_SPRING));
      onPressOut?.();
    });

  const pressedStyle = useAnimatedStyle(() => ({
    opacity: disabled && !staysBright ? DISABLED_OPACITY : 1 - 0.3 * depth.get(),
    transform: [{ scale: 1 - 0.03 * depth.get() }],
  }));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <Animated.View
        accessible
        role={role}
        aria-label={label}
        accessibilityHint={hint}
        aria-disabled={disabled}
        aria-checked={isCheckable ? isOn : undefined}
        aria-selected={isCheckable ? undefined : isOn}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={press}
        onAccessibilityTap={press}
        style={[{ minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET }, style, pressedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
