import type { ReactNode } from 'react';

import { ExportChips } from '@/features/export/export-chips';
import { LoopCard } from '@/features/loop/card/loop-card';
import { useEnterMode } from '@/features/playback/use-enter';
import { SaveChip } from '@/features/projects/save-chip';

export default function LoopRoute(): ReactNode {
  useEnterMode('loop');
  return (
    <LoopCard>
      <SaveChip />
      <SaveChip asCopy />
      <ExportChips />
    </LoopCard>
  );
}
