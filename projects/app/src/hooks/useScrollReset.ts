import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useLayoutEffect, useRef } from "react";

interface ScrollResetProps<Item> extends Pick<
  FlashListProps<Item>,
  "maintainVisibleContentPosition"
> {
  ref: Ref<FlashListRef<Item>>;
}

/**
 * Returns the props that move a FlashList to its top when `query` changes. Unlike a `key`, they
 * keep its rows mounted. A list without a `query` keeps its position when rows are inserted.
 */
export function useScrollReset<Item>(query: string | undefined): ScrollResetProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);

  useLayoutEffect(() => {
    if (query !== undefined) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // Anchoring to a visible row would leave better matches above the screen.
  return { ref, maintainVisibleContentPosition: { disabled: query !== undefined } };
}
