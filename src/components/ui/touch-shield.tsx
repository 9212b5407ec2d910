import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'tamagui';

import { ABOVE_SHEETS } from '@/constants/metrics';

/** Swallows every touch, so that the second half of a double tap cannot land on a new control. */
export function TouchShield(): ReactNode {
  return (
    <Portal zIndex={ABOVE_SHEETS}>
      {/* Android's gesture-handler looks through a clear view unless it has a gesture. */}
      <GestureDetector gesture={Gesture.Tap()}>
        <View style={[StyleSheet.absoluteFill, { pointerEvents: 'auto' }]} />
      </GestureDetector>
    </Portal>
  );
}
