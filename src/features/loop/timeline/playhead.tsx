import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { selectIsTaking } from '@/features/playback/slice';
import { useColours } from '@/hooks/use-colours';
import { BEATS_PER_BAR } from '@/lib/rhythm/time';
import { useAppSelector } from '@/store/hooks';

type PlayheadProps = { heardBeats: SharedValue<number>; firstBar: number; barWidth: number };

/** Moves on the UI thread. */
export function Playhead({ heardBeats, firstBar, barWidth }: PlayheadProps): ReactNode {
  const { ink } = useColours();
  const loopBars = useAppSelector((state) => state.draft.loop.bars);
  const isTaking = useAppSelector(selectIsTaking);
  const place = useAnimatedStyle(() => {
    const heardBars = heardBeats.get() / BEATS_PER_BAR;
    const bar = isTaking ? heardBars - 1 : heardBars % loopBars;
    return { opacity: bar < 0 ? 0 : 1, transform: [{ translateX: (bar - firstBar) * barWidth }] };
  });
  return (
    <Animated.View
      testID="playhead"
      style={[{ position: 'absolute', width: 2, height: '100%', backgroundColor: ink }, place]}
    />
  );
}
