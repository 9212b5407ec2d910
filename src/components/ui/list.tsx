import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

/** A list whose scrolling cancels a press on its rows, and that shows a new first row. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      renderScrollComponent={ScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="always"
      {...props}
    />
  );
}
