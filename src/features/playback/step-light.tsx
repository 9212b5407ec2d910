import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADII } from '@/constants/metrics';
import { useColours } from '@/hooks/use-colours';

type StepLightProps = {
  heardBeats: SharedValue<number>;
  loopBeats: number;
  /** Counted from the top of the loop. */
  step: number;
  stepsPerBeat: number;
};

/** Lights the tile that it lies in while its step is heard. */
export function StepLight({
  heardBeats,
  loopBeats,
  step,
  stepsPerBeat,
}: StepLightProps): ReactNode {
  const { don, donTint } = useColours();
  const glow = useAnimatedStyle(() => ({
    opacity: Math.floor((heardBeats.get() % loopBeats) * stepsPerBeat) === step ? 1 : 0,
  }));
  return (
    <Animated.View
      testID="step-light"
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: RADII.tile, borderWidth: 1, borderColor: don, backgroundColor: donTint },
        glow,
      ]}
    />
  );
}
