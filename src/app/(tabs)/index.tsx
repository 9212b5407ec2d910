import type { ReactNode } from 'react';

import { ZoneLegend } from '@/features/drum/zone-legend';
import { useEnterMode } from '@/features/playback/use-enter';

export default function FreeRoute(): ReactNode {
  useEnterMode('free');
  return <ZoneLegend />;
}
