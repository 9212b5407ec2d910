import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { View, XStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { useColours } from '@/hooks/use-colours';
import { clamp } from '@/lib/numbers';
import { useAppDispatch } from '@/store/hooks';

import { latenessOf } from './judge';
import { onTimedHit } from './timed-hits';

const ON_TIME_PERCENT_OF_BAR = 30;
const TICKS_SHOWN = 12;
const FADE = { duration: 3000, reduceMotion: ReduceMotion.Never };

export function EarlyLateBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack flex={1} alignItems="center" gap="$xs" pointerEvents="none" aria-hidden>
      <Label size="small" tone="quiet" minWidth="$touch">
        {t('meter.early')}
      </Label>
      <View
        flex={1}
        height={22}
        alignItems="center"
        paddingHorizontal="$sm"
        borderRadius="$capsule"
        backgroundColor="$well"
      >
        <View width={`${ON_TIME_PERCENT_OF_BAR}%`} height="100%" backgroundColor="$onTime" />
        <View position="absolute" top={3} bottom={3} left="$sm" right="$sm">
          <Ticks />
        </View>
      </View>
      <Label size="small" tone="quiet">
        {t('meter.late')}
      </Label>
    </XStack>
  );
}

/** All that a hit renders. */
function Ticks(): ReactNode {
  const dispatch = useAppDispatch();
  const [ticks, setTicks] = useState<{ id: number; percent: number }[]>([]);

  useEffect(
    () =>
      dispatch(
        onTimedHit((hit) => {
          const windows = latenessOf(hit) / hit.ruler.onTimeMs;
          const percent = clamp(50 + (windows * ON_TIME_PERCENT_OF_BAR) / 2, 0, 100);
          setTicks((shown) =>
            [...shown, { id: (shown.at(-1)?.id ?? 0) + 1, percent }].slice(-TICKS_SHOWN),
          );
        }),
      ),
    [dispatch],
  );

  return ticks.map(({ id, percent }) => <FadingTick key={id} percent={percent} />);
}

function FadingTick({ percent }: { percent: number }): ReactNode {
  const { ink } = useColours();
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(0, FADE)), [opacity]);
  return (
    <Animated.View
      testID="timing-tick"
      style={[
        { position: 'absolute', left: `${percent}%`, marginLeft: -1.5, width: 3, height: '100%' },
        { borderRadius: 2, backgroundColor: ink },
        fade,
      ]}
    />
  );
}
