import { useState } from 'react';

import { clamp } from '@/lib/numbers';
import { useAppSelector } from '@/store/hooks';

import { useHeardPage } from '../use-heard-page';

/** The part of the loop that the timelines show. */
export type BarWindow = {
  /** From 0, and between two bars while a finger drags it. */
  firstBar: number;
  barsInView: number;
  loopBars: number;
  scrollBy(bars: number): void;
  /** Scrolls, and comes to rest on a bar line. */
  settleBy(bars: number): void;
};

export function useBarWindow(mostBarsInView: number): BarWindow {
  const loopBars = useAppSelector((state) => state.draft.loop.bars);
  const barsInView = Math.min(loopBars, mostBarsInView);
  const inLoop = (bar: number): number => clamp(bar, 0, loopBars - barsInView);
  const [scrolledBar, setScrolledBar] = useState(0);

  const heardPage = useHeardPage(barsInView);
  const [followedPage, setFollowedPage] = useState(heardPage);
  if (heardPage !== followedPage) {
    setFollowedPage(heardPage);
    if (heardPage !== null) setScrolledBar(heardPage * barsInView);
  }

  return {
    firstBar: inLoop(scrolledBar),
    barsInView,
    loopBars,
    scrollBy: (bars) => setScrolledBar((bar) => inLoop(bar) + bars),
    settleBy: (bars) => setScrolledBar((bar) => Math.round(inLoop(bar) + bars)),
  };
}
