import { hasFields, isBoolean, isNullOr, isText } from '@/lib/guards';
import type { Wiring } from '@/store';

import { type Draft, draftUpdated, emptyDraft } from './draft-slice';
import { isLoop } from './is-loop';

const KEY = 'draft';
const AUTOSAVE_MS = 1000;

const isDraft = hasFields<Draft>({
  name: isNullOr(isText),
  sourceId: isNullOr(isText),
  isEdited: isBoolean,
  loop: isLoop,
});

/** Reads the stored Draft, and stores it a second after any change and on leaving the app. */
export async function keepDraft(wiring: Wiring): Promise<void> {
  const { dispatch, getState, watch, records, system } = wiring;
  const stored = await records.read(KEY, isDraft);
  dispatch(draftUpdated(stored ?? emptyDraft(getState().settings.tempo)));

  let autosave: ReturnType<typeof setTimeout> | undefined;

  function storeDraft(): void {
    clearTimeout(autosave);
    autosave = undefined;
    void records.write(KEY, getState().draft);
  }

  watch(
    (state) => state.draft,
    // Later changes do not put it off, or a long take would go unsaved until its end.
    () => (autosave ??= setTimeout(storeDraft, AUTOSAVE_MS)),
  );
  // On returning too, since the user may have been away to free some space.
  system.onPhaseChange(() => {
    if (autosave === undefined) void records.flush();
    else storeDraft();
  });
}
