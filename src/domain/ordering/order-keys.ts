import { generateKeyBetween } from "fractional-indexing";

export type OrderedItem = { id: string; orderKey: string };

/** `firstKey` is null for an empty list. */
export const createKeyBefore = (firstKey: string | null): string =>
  generateKeyBetween(null, firstKey);

/** `lastKey` is null for an empty list. */
export const createKeyAfter = (lastKey: string | null): string => generateKeyBetween(lastKey, null);

/** Puts `itemId` directly after `previousId`, or first when `previousId` is null. */
export type ItemMove = { itemId: string; previousId: string | null };

/** Describes a drop at `toIndex` among `visibleItems`, which may be a filtered part of the list. */
export const buildMove = (
  visibleItems: { id: string }[],
  itemId: string,
  toIndex: number,
): ItemMove => ({
  itemId,
  previousId: visibleItems.filter(({ id }) => id !== itemId)[toIndex - 1]?.id ?? null,
});

/**
 * Returns the items whose key a move changes. `items` are sorted by key, then by id. That is the
 * moved item alone, unless it lands between equal keys: no key fits there, so the rest of that run
 * gets new keys too.
 */
export const calculateMovedKeys = (
  items: OrderedItem[],
  { itemId, previousId }: ItemMove,
): OrderedItem[] => {
  const otherItems = items.filter(({ id }) => id !== itemId);
  const previousIndex = otherItems.findIndex(({ id }) => id === previousId);
  const previousKey = otherItems[previousIndex]?.orderKey;
  const laterItems = otherItems.slice(previousIndex + 1);
  const tiedIds = laterItems.filter(({ orderKey }) => orderKey === previousKey).map(({ id }) => id);
  const nextKey = laterItems[tiedIds.length]?.orderKey;

  const movedItems: OrderedItem[] = [];
  for (const id of [itemId, ...tiedIds]) {
    const lowerKey = movedItems.at(-1)?.orderKey ?? previousKey;
    movedItems.push({ id, orderKey: generateKeyBetween(lowerKey, nextKey) });
  }
  return movedItems;
};
