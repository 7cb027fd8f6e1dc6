/** A photo is identified by `id`, since its signed URL changes between fetches. */
function getValueKey(value: unknown): unknown {
  return (value as { id?: string } | null)?.id ?? JSON.stringify(value)
}

function excludeItems<Item>(items: Item[], excludedItems: Item[]): Item[] {
  const excludedKeys = new Set(excludedItems.map(getValueKey))
  return items.filter((item) => !excludedKeys.has(getValueKey(item)))
}

/** Compares two values of a form field. The order of a list is ignored. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? first.length === second.length && excludeItems(first, second).length === 0
    : getValueKey(first) === getValueKey(second)
}

/** Applies the additions and removals between `base` and `edited` to `latest`. */
export function mergeLists<Item>({
  base,
  edited,
  latest,
}: Record<"base" | "edited" | "latest", Item[]>): Item[] {
  const removedItems = excludeItems(base, edited)
  const addedItems = excludeItems(edited, [...base, ...latest])
  return [...excludeItems(latest, removedItems), ...addedItems]
}
