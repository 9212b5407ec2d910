import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSizeContext, NO_CARD } from '@/components/ui/card-size';
import { TouchShield } from '@/components/ui/touch-shield';
import { TimingMeter } from '@/features/coach/timing-meter';
import { Drum } from '@/features/drum/drum';
import { DrumVolume } from '@/features/drum/drum-volume';
import { CountIn } from '@/features/loop/count-in';
import { selectVideoTurn } from '@/features/video/links';
import { VideoPane } from '@/features/video/video-pane';
import { useColours } from '@/hooks/use-colours';
import { useJustChanged } from '@/hooks/use-just-changed';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useSize } from '@/hooks/use-size';
import { useAppSelector } from '@/store/hooks';

import { HiddenControlsHeader } from './hidden-controls-header';
import { layOutStage } from './layout';
import { ModeTabs } from './mode-tabs';
import { StageSlot } from './slot';
import { StageHeader } from './stage-header';

/** The drum screen: one stable tree, so that rotating or folding remounts nothing. */
export function Stage({ card }: { card: ReactNode }): ReactNode {
  const { wash, page } = useColours();
  const window = useWindowDimensions();
  // The window's dimensions can be stale after a fold, so the measured size has the last word.
  const [{ width, height }, measure] = useSize(window);
  const insets = useSafeAreaInsets();
  const mode = useAppSelector((state) => state.playback.mode);
  const areControlsHidden = useAppSelector((state) => state.stage.areControlsHidden);
  const haveControlsJustReturned = useJustChanged(areControlsHidden) && !areControlsHidden;
  const videoTurn = useAppSelector(selectVideoTurn);
  const keyboardHeight = useKeyboardHeight();
  const layout = layOutStage({
    width,
    height,
    insets,
    mode,
    areControlsHidden,
    videoTurn,
    fontScale: window.fontScale,
    keyboardHeight,
  });

  return (
    <LinearGradient
      testID="stage"
      colors={[wash, page]}
      locations={[0, 0.6]}
      onLayout={measure}
      style={{ flex: 1, overflow: 'hidden' }}
    >
      <Drum left={layout.drum.left} top={layout.drum.top} diameter={layout.drum.width} />
      <StageSlot rect={layout.header}>
        {areControlsHidden ? <HiddenControlsHeader /> : <StageHeader />}
      </StageSlot>
      <StageSlot rect={layout.player} staysMounted>
        {mode === 'video' && <VideoPane isOnScreen={layout.player !== undefined} />}
      </StageSlot>
      <StageSlot rect={layout.meter} staysMounted>
        {mode === 'jiuchi' && <TimingMeter />}
      </StageSlot>
      <StageSlot rect={layout.volume}>
        <DrumVolume />
      </StageSlot>
      <StageSlot rect={layout.card} staysMounted>
        <CardSizeContext value={layout.card ?? NO_CARD}>{card}</CardSizeContext>
      </StageSlot>
      <StageSlot rect={layout.tabBar}>
        <ModeTabs />
      </StageSlot>
      {/* With the controls hidden, Cancel would lie on the drum, and Stop is in the corner. */}
      <CountIn place={layout.card ?? layout.drum} offersCancel={!areControlsHidden} />
      {haveControlsJustReturned && <TouchShield />}
    </LinearGradient>
  );
}
