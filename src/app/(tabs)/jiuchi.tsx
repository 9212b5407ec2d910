import type { ReactNode } from 'react';

import { JiuchiCard } from '@/features/jiuchi/jiuchi-card';
import { useEnterMode } from '@/features/playback/use-enter';

export default function JiuchiRoute(): ReactNode {
  useEnterMode('jiuchi');
  return <JiuchiCard />;
}
