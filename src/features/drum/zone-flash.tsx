import { type ReactNode, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { COLOURS } from '@/constants/colours';
import type { Zone } from '@/constants/drums';
import { useServices } from '@/services/context';

import { HEAD_SHARE } from './zones';

// A fade is not motion, and with none the flash would never show.
const FADE = { duration: 220, reduceMotion: ReduceMotion.Never };
const BRIGHTEST: Record<Zone, number> = { don: 0.4, ka: 0.8 };

/** Flashes one zone of the drum on each of its hits, without a render. */
export function ZoneFlash({ zone, radius }: { zone: Zone; radius: number }): ReactNode {
  const { drumKit } = useServices();
  const opacity = useSharedValue(0);
  const flash = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      drumKit.onStrike((strike) => {
        if (strike.zone !== zone) return;
        opacity.set(BRIGHTEST[zone]);
        opacity.set(withTiming(0, FADE));
      }),
    [drumKit, zone, opacity],
  );

  // The artwork is the same in both themes, and the dark theme's brighter colours suit it.
  const rimWidth = radius * (1 - HEAD_SHARE);
  const shape =
    zone === 'don'
      ? { inset: rimWidth, backgroundColor: COLOURS.dark.don }
      : { inset: 0, borderWidth: rimWidth, borderColor: COLOURS.dark.ka };
  return <Animated.View style={[{ position: 'absolute', borderRadius: radius }, shape, flash]} />;
}
