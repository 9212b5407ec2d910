import type { ReactNode } from 'react';

import { BackingCard } from '@/features/backing/backing-card';
import { useEnterMode } from '@/features/playback/use-enter';

export default function BackingRoute(): ReactNode {
  useEnterMode('backing');
  return <BackingCard />;
}
