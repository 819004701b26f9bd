export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? excludeItems(items, [item]) : [...items, item];
}

export function excludeItems<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  return items.filter((item) => !excludedItems.includes(item));
}

/** Orders ISO 8601 strings chronologically. `localeCompare` is far slower on Hermes. */
export function compareIsoStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
