import { useState } from "react";

/** Returns the previous array for as long as `items` has the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [previousItems, setPreviousItems] = useState(items);
  const isUnchanged =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  if (isUnchanged) return previousItems;
  setPreviousItems(items);
  return items;
}
