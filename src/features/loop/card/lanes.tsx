import { type ReactNode, use } from 'react';

import { CardSizeContext } from '@/components/ui/card-size';
import { DRUMS } from '@/constants/drums';
import { ROOMY_CARD } from '@/constants/metrics';
import { useHeardBeats } from '@/features/playback/use-heard-beats';
import { useAppSelector } from '@/store/hooks';

import { Lane, type LaneProps } from './lane';
import { useBarWindow } from '../timeline/use-bar-window';

/** The three lanes, which scroll together and share one playhead. */
export function Lanes({ reveal }: Pick<LaneProps, 'reveal'>): ReactNode {
  const tempo = useAppSelector((state) => state.draft.loop.tempo);
  const barWindow = useBarWindow(use(CardSizeContext).width >= ROOMY_CARD ? 4 : 2);
  const heardBeats = useHeardBeats(tempo);
  return DRUMS.map((drum) => (
    <Lane key={drum} drum={drum} barWindow={barWindow} heardBeats={heardBeats} reveal={reveal} />
  ));
}
