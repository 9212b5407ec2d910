import { createSlice, type Dispatch, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

import type { Guard } from '@/lib/guards';
import type { Reading, Records } from '@/lib/storage/records';

/** The newest item comes first. */
type CollectionState<Item> = { items: Item[]; reading: Reading };

type CollectionThunk<Name extends string, Item> = (
  dispatch: Dispatch,
  getState: () => Record<Name, CollectionState<Item>>,
  extra: { records: Records },
) => Promise<boolean>;

/** Each thunk resolves to whether the storage did its part. The state changes either way. */
type Collection<Name extends string, Item> = {
  reducerPath: Name;
  reducer: Reducer<CollectionState<Item>>;
  keyOf(id: string): string;
  /** Reads the records the first time that it is asked to. */
  read(): CollectionThunk<Name, Item>;
  put(item: Item): CollectionThunk<Name, Item>;
  remove(id: string): CollectionThunk<Name, Item>;
};

/**
 * A list stored as one record an item, so that every change is a single write and a damaged record
 * costs only itself. It is read when first needed, so its length never slows the launch.
 */
export function createCollection<Name extends string, Item extends { id: string }>(
  name: Name,
  isItem: Guard<Item>,
  dateOf: (item: Item) => string,
): Collection<Name, Item> {
  const keyOf = (id: string): string => `${name}/${id}`;
  const newestFirst = (a: Item, b: Item): number => Date.parse(dateOf(b)) - Date.parse(dateOf(a));
  const allBut = (id: string, items: Item[]): Item[] => items.filter((item) => item.id !== id);

  const initialState: CollectionState<Item> = { items: [], reading: 'pending' };
  const { reducer, actions } = createSlice({
    name,
    initialState,
    reducers: {
      changed(state, { payload }: PayloadAction<Partial<CollectionState<Item>>>) {
        Object.assign(state, payload);
      },
    },
  });

  return {
    reducerPath: name,
    reducer,
    keyOf,
    read:
      () =>
      async (dispatch, getState, { records }) => {
        const isRead = (): boolean => getState()[name].reading === 'done';
        const items = isRead() ? null : await records.readAll(keyOf(''), isItem);
        // Another read may have finished meanwhile, and the list may have changed since.
        if (isRead()) return true;
        dispatch(
          actions.changed(
            items ? { items: items.sort(newestFirst), reading: 'done' } : { reading: 'failed' },
          ),
        );
        return items !== null;
      },
    put:
      (item) =>
      (dispatch, getState, { records }) => {
        const items = [item, ...allBut(item.id, getState()[name].items)].sort(newestFirst);
        dispatch(actions.changed({ items }));
        return records.write(keyOf(item.id), item);
      },
    remove:
      (id) =>
      (dispatch, getState, { records }) => {
        dispatch(actions.changed({ items: allBut(id, getState()[name].items) }));
        return records.remove(keyOf(id));
      },
  };
}
