import { draftUpdated } from '@/features/loop/draft-slice';
import type { Wiring } from '@/store';

/** The Draft takes its source's name, and becomes unsaved work if its source has gone. */
export function wireProjects({ dispatch, getState, watch }: Wiring): void {
  watch(
    (state) => state.projects.items,
    (items) => {
      const { sourceId } = getState().draft;
      if (sourceId === null) return;
      const source = items.find(({ id }) => id === sourceId);
      dispatch(draftUpdated(source ? { name: source.name } : { sourceId: null, isEdited: true }));
    },
  );
}
