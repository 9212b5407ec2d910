import { selectIsTaking } from '@/features/playback/slice';
import { useHeardStep } from '@/features/playback/use-heard-step';
import { clamp } from '@/lib/numbers';
import { msToTicks, TICKS_PER_BAR } from '@/lib/rhythm/time';
import { useAppSelector } from '@/store/hooks';

/** Which page of the loop is being heard, from 0, or null in silence. A count-in is page 0. */
export function useHeardPage(barsPerPage: number): number | null {
  const bars = useAppSelector((state) => state.draft.loop.bars);
  const tempo = useAppSelector((state) => state.draft.loop.tempo);
  const countInBars = useAppSelector(selectIsTaking) ? 1 : 0;
  return useHeardStep((heardMs) => {
    const bar = msToTicks(heardMs, tempo) / TICKS_PER_BAR - countInBars;
    return Math.floor(clamp(bar, 0, bars - 1) / barsPerPage);
  });
}

/** The bar being recorded, counted from 1, and how many there are. */
export function useTakeProgress(): { bar: number; bars: number } {
  const bars = useAppSelector((state) => state.draft.loop.bars);
  return { bar: (useHeardPage(1) ?? 0) + 1, bars };
}
