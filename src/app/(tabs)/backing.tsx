import type { ReactNode } from 'react';

import { BackingCard } from '@/features/backing/backing-card';
import { ModeRoute } from '@/features/stage/mode-route';

export default function BackingRoute(): ReactNode {
  return (
    <ModeRoute mode="backing">
      <BackingCard />
    </ModeRoute>
  );
}
