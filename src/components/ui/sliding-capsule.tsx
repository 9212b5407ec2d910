import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import type { ColourName } from '@/constants/colours';
import { QUICK_SPRING, RADII } from '@/constants/metrics';
import { useColours } from '@/hooks/use-colours';

type SlidingCapsuleProps = { index: number; width: number; tone: ColourName };

/** Springs to the chosen one in a row of equally wide items. */
export function SlidingCapsule({ index, width, tone }: SlidingCapsuleProps): ReactNode {
  const backgroundColor = useColours()[tone];
  const place = useDerivedValue(() => withSpring(index, QUICK_SPRING));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * width }] }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', height: '100%', width, borderRadius: RADII.capsule },
        { backgroundColor },
        slide,
      ]}
    />
  );
}
