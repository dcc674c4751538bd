import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** In points beyond each edge of the viewport. The library's default differs between platforms. */
const DRAW_DISTANCE = 250;
/** By default, rows that are inserted at the top appear above the viewport. */
const KEEP_SCROLL_OFFSET = { disabled: true };

export type VirtualListRef<Item> = FlashListRef<Item>;

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<VirtualListRef<Item>>;
}

/** A vertical list that mounts only the rows near the viewport, and recycles them. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
