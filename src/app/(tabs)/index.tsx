import type { ReactNode } from 'react';

import { ZoneLegend } from '@/features/drum/zone-legend';
import { ModeRoute } from '@/features/stage/mode-route';

export default function FreeRoute(): ReactNode {
  return (
    <ModeRoute mode="free">
      <ZoneLegend />
    </ModeRoute>
  );
}
