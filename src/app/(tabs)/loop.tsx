import type { ReactNode } from 'react';

import { ExportChips } from '@/features/export/export-chips';
import { LoopCard } from '@/features/loop/card/loop-card';
import { SaveChip } from '@/features/projects/save-chip';
import { ModeRoute } from '@/features/stage/mode-route';

export default function LoopRoute(): ReactNode {
  return (
    <ModeRoute mode="loop">
      <LoopCard>
        <SaveChip />
        <SaveChip asCopy />
        <ExportChips />
      </LoopCard>
    </ModeRoute>
  );
}
