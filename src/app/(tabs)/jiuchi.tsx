import type { ReactNode } from 'react';

import { JiuchiCard } from '@/features/jiuchi/jiuchi-card';
import { ModeRoute } from '@/features/stage/mode-route';

export default function JiuchiRoute(): ReactNode {
  return (
    <ModeRoute mode="jiuchi">
      <JiuchiCard />
    </ModeRoute>
  );
}
