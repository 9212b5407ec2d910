import type { ReactNode } from 'react';

import { useEnterMode } from '@/features/playback/use-enter';

export default function FreeRoute(): ReactNode {
  useEnterMode('free');
  return null;
}
