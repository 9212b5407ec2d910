import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

/** A list whose scrolling cancels a press on its rows, and that shows a new first row. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const firstId = props.data?.[0]?.id;
  useEffect(() => list.current?.scrollToTop(), [firstId]);
  return (
    <FlashList
      ref={list}
      keyExtractor={({ id }) => id}
      renderScrollComponent={ScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="always"
      {...props}
    />
  );
}
