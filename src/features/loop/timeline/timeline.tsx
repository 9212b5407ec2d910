import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View as NativeView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { View } from 'tamagui';

import { Touchable } from '@/components/ui/touchable';
import type { DrumType } from '@/constants/drums';
import { SPACE } from '@/constants/metrics';
import { selectIsTaking } from '@/features/playback/slice';
import { useSize } from '@/hooks/use-size';
import { range } from '@/lib/numbers';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

import { type Hit, visibleHits } from '../model';
import { Bar } from './bar';
import { Playhead } from './playhead';
import type { BarWindow } from './use-bar-window';

/** A flick carries on as far as it would travel in this time. */
const FLICK_SECONDS = 0.25;
const NO_HITS: Hit[] = [];

export type TimelineView = {
  drum: DrumType;
  barWindow: BarWindow;
  heardBeats: SharedValue<number>;
};

function selectShownHits(state: RootState, drum: DrumType): Hit[] {
  const isBeingRecorded = selectIsTaking(state) && state.settings.currentDrum === drum;
  return isBeingRecorded && !state.take.hasTaps ? NO_HITS : state.draft.loop.tracks[drum].hits;
}

export function Timeline(props: TimelineView & { onPress: () => void }): ReactNode {
  const { drum, barWindow, heardBeats, onPress } = props;
  const { firstBar, barsInView, loopBars, scrollBy, settleBy } = barWindow;
  const { t } = useTranslation();
  const hits = useAppSelector((state) => selectShownHits(state, drum));
  const isMuted = useAppSelector((state) => state.draft.loop.tracks[drum].muted);
  const isTaking = useAppSelector(selectIsTaking);
  const [{ width }, measure] = useSize();
  const barWidth = width / barsInView;
  const drawnBars = range(loopBars).filter(
    (bar) => bar > firstBar - 1 && bar < firstBar + barsInView,
  );

  const scroll = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACE.sm, SPACE.sm])
    .onChange(({ changeX }) => scrollBy(-changeX / barWidth))
    .onEnd(({ velocityX }) => settleBy((-velocityX * FLICK_SECONDS) / barWidth));

  return (
    <GestureDetector gesture={scroll} touchAction="pan-y">
      <NativeView collapsable={false} onLayout={measure} style={{ flex: 1, alignSelf: 'stretch' }}>
        <Touchable
          label={t('lane.timeline', { drum: t(`drums.${drum}`) })}
          hint={t('lane.timelineHint', { hits: visibleHits(hits, loopBars).length })}
          disabled={isTaking}
          staysBright
          onPress={onPress}
          style={{ flex: 1, paddingBottom: SPACE.sm }}
        >
          <View flex={1} overflow="hidden" borderRadius={SPACE.sm} backgroundColor="$well">
            {drawnBars.map((bar) => (
              <Bar
                key={bar}
                index={bar}
                hits={hits}
                isMuted={isMuted}
                left={(bar - firstBar) * barWidth}
                width={barWidth}
              />
            ))}
            <Playhead heardBeats={heardBeats} firstBar={firstBar} barWidth={barWidth} />
          </View>
          {loopBars > barsInView && (
            <View
              position="absolute"
              bottom={SPACE.xs}
              left={(firstBar / loopBars) * width}
              width={(barsInView / loopBars) * width}
              height={2}
              borderRadius="$capsule"
              backgroundColor="$hairline"
            />
          )}
        </Touchable>
      </NativeView>
    </GestureDetector>
  );
}
