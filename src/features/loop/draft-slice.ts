import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { DrumType } from '@/constants/drums';
import { DEFAULT_TEMPO } from '@/lib/rhythm/tempo';

import { emptyLoop, hiddenHits, type Loop, type Track } from './model';

/** What the editor works on. */
export type Draft = {
  /** Null until it has been given one. */
  name: string | null;
  /** The project that it came from, which Save can write over. */
  sourceId: string | null;
  /** It holds work that no stored project does. */
  isEdited: boolean;
  loop: Loop;
};

export function emptyDraft(tempo: number): Draft {
  return { name: null, sourceId: null, isEdited: false, loop: emptyLoop(tempo) };
}

function edit<Part extends object>(draft: Draft, part: Part, changes: Partial<Part>): void {
  if (shallowEqual(part, { ...part, ...changes })) return;
  Object.assign(part, changes);
  draft.isEdited = true;
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState: emptyDraft(DEFAULT_TEMPO),
  reducers: {
    /** Changes the Draft as a whole, or its link to a project. It is not an edit. */
    draftUpdated(draft, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(draft, payload);
    },
    loopEdited(draft, { payload }: PayloadAction<Partial<Loop>>) {
      edit(draft, draft.loop, payload);
    },
    trackEdited(draft, { payload }: PayloadAction<{ drum: DrumType } & Partial<Track>>) {
      const { drum, ...changes } = payload;
      edit(draft, draft.loop.tracks[drum], changes);
    },
    trackUndone(draft, { payload: drum }: PayloadAction<DrumType>) {
      const track = draft.loop.tracks[drum];
      if (track.previousHits) {
        edit(draft, track, { hits: track.previousHits, previousHits: track.hits });
      }
    },
    trackCleared(draft, { payload: drum }: PayloadAction<DrumType>) {
      const track = draft.loop.tracks[drum];
      const hits = hiddenHits(track.hits, draft.loop.bars);
      if (hits.length < track.hits.length) edit(draft, track, { hits, previousHits: track.hits });
    },
  },
  selectors: { selectLoop: (draft) => draft.loop },
});

export const { draftUpdated, loopEdited, trackEdited, trackUndone, trackCleared } =
  draftSlice.actions;
export const { selectLoop } = draftSlice.selectors;
