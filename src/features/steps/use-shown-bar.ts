import { useState } from 'react';

import { useHeardPage } from '@/features/loop/use-heard-page';
import { selectIsRunning } from '@/features/playback/slice';
import { useAppSelector } from '@/store/hooks';

/**
 * The bar on show, and the function that holds one there. It follows the playhead until a bar is
 * held, so that a page never turns under a finger, and follows again from the next Play.
 */
export function useShownBar(): [number, (bar: number) => void] {
  const heardBar = useHeardPage(1);
  const isRunning = useAppSelector(selectIsRunning);
  const [bar, setBar] = useState(0);
  const [isHeld, setIsHeld] = useState(false);

  if (isHeld && !isRunning) setIsHeld(false);
  if (!isHeld && heardBar !== null && heardBar !== bar) setBar(heardBar);

  function hold(heldBar: number): void {
    setBar(heldBar);
    setIsHeld(true);
  }

  return [bar, hold];
}
