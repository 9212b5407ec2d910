import { useState } from 'react';

import type { DrumType } from '@/constants/drums';
import { selectLoop, trackEdited } from '@/features/loop/draft-slice';
import { type Hit, STROKES } from '@/features/loop/model';
import type { Grid } from '@/lib/rhythm/time';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { type Cell, copyBar, type Part, setCell } from './cells';

type PartEditing = {
  part: Part;
  /** Sets a cell, and sounds it. */
  write(step: number, cell: Cell): void;
  copy(fromBar: number, toBars: number[]): void;
};

/** All the edits made while the caller stays mounted are one step of the lane's Undo. */
export function usePartEditing(drum: DrumType, grid: Grid): PartEditing {
  const { drumKit } = useServices();
  const dispatch = useAppDispatch();
  const { bars, tracks } = useAppSelector(selectLoop);
  const part = { hits: tracks[drum].hits, bars, grid };
  const [previousHits] = useState(part.hits);

  function replaceHits(hits: Hit[]): void {
    // A tap that changes nothing must not cost the lane its Undo.
    if (JSON.stringify(hits) === JSON.stringify(part.hits)) return;
    dispatch(trackEdited({ drum, hits, previousHits }));
  }

  return {
    part,
    write(step, cell) {
      if (cell !== 'rest') drumKit.audition(STROKES[cell].zone, STROKES[cell].velocity);
      replaceHits(setCell(part, step, cell));
    },
    copy: (fromBar, toBars) => replaceHits(copyBar(part, fromBar, toBars)),
  };
}
