import { useState } from 'react';

import { useHeardPage } from '@/features/loop/use-heard-page';

/**
 * The bar on show, and the function that holds one there. It follows the playhead until a bar is
 * held, so that a page never turns under a finger, and follows again from the next Play.
 */
export function useShownBar(): [number, (bar: number) => void] {
  const heardBar = useHeardPage(1);
  const [view, setView] = useState({ bar: heardBar ?? 0, heardBar, isHeld: false });

  if (heardBar !== view.heardBar) {
    const isHeld = view.isHeld && view.heardBar !== null;
    setView({ bar: isHeld ? view.bar : (heardBar ?? view.bar), heardBar, isHeld });
  }

  return [view.bar, (bar) => setView({ bar, heardBar, isHeld: true })];
}
