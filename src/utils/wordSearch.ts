import { normalizeSearchText } from "./text"

export const MAX_ITEMS_WITHOUT_SEARCH = 8

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s()/_,.#-]+/)
}

/** Keeps the `items` in which each word of `searchText` starts a word. */
export function filterByWords<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: (item: Item) => (string | undefined)[]
): Item[] {
  const words = splitWords(searchText)
  return items.filter((item) => {
    const itemWords = splitWords(getTexts(item).join(" "))
    return words.every((word) =>
      itemWords.some((itemWord) => itemWord.startsWith(word))
    )
  })
}
