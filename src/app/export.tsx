import type { ReactNode } from 'react';

import { LoopExport } from '@/features/export/loop-export';
import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';

export default function ExportRoute(): ReactNode {
  useEnterInSilence();
  return <LoopExport />;
}
