import Fuse from "fuse.js/basic"
import { normalizeSearchText } from "./text"

/** English and Spanish words that are ignored in a query. */
const STOP_WORDS = new Set(
  `a all an and are at for has in is it its keeps my of on our over the to too we when with wont
  al con de del el en es esta hay la las lo los mi para por que se un una y`.split(
    /\s+/
  )
)

/** A shorter word resembles too many others to be stemmed or corrected. */
const MIN_STEM_LENGTH = 4
const INEXACT_SIMILARITY = 0.8
/** The maximum fraction of mismatched letters in a word. */
const TYPO_THRESHOLD = 0.25
/** Results that score below this fraction of the best score are omitted. */
const MIN_RELATIVE_SCORE = 0.4

/** A score for each indexed word that resembles one word of the query. */
type WordScores = Map<string, number>

/** The words of one name or keyword. */
type Term = string[]

type Vocabulary = {
  itemCountByWord: Map<string, number>
  /** Such as "walkin" to ["walk", "in"]. */
  pairByCompound: Map<string, string[]>
  fuse: Fuse<string>
}

export type Search<Item> = (query: string) => Item[]

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/\//g, "")
    .split(/[\s,.;:!?¿¡()#&-]+/)
    .filter(Boolean)
}

function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word))
  // "the" alone may be the start of "thermostat".
  return contentWords.length > 0 ? contentWords : words
}

function listWordPairs(words: string[]): string[][] {
  return words.slice(1).map((_, index) => words.slice(index, index + 2))
}

function listLetterSwaps(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2)
  )
}

function buildVocabulary(termsByItem: Term[][]): Vocabulary {
  const itemCountByWord = new Map<string, number>()
  for (const word of termsByItem.flatMap((terms) => [
    ...new Set(terms.flat()),
  ])) {
    itemCountByWord.set(word, (itemCountByWord.get(word) ?? 0) + 1)
  }
  const pairs = termsByItem.flat().flatMap(listWordPairs)
  return {
    itemCountByWord,
    pairByCompound: new Map(pairs.map((pair) => [pair.join(""), pair])),
    fuse: new Fuse([...itemCountByWord.keys()], {
      includeScore: true,
      threshold: TYPO_THRESHOLD,
    }),
  }
}

/** Splits "walkin" and joins "low boy" in `query`, to match `vocabulary`. */
function parseQuery(query: string, vocabulary: Vocabulary): string[] {
  const words = splitWords(query)
  const isKnown = (word: string) => vocabulary.itemCountByWord.has(word)
  return removeStopWords([
    ...words.flatMap((word) =>
      isKnown(word) ? word : (vocabulary.pairByCompound.get(word) ?? word)
    ),
    ...listWordPairs(words)
      .map((pair) => pair.join(""))
      .filter(isKnown),
  ])
}

function isStemOf(stem: string, word: string): boolean {
  return stem.length >= MIN_STEM_LENGTH && word.startsWith(stem)
}

/** Scores each word that is similar to `queryWord` from 0 to 1. */
function findSimilarWords(
  queryWord: string,
  { itemCountByWord, fuse }: Vocabulary
): WordScores {
  const isKnown = itemCountByWord.has(queryWord)
  // Fuse.js counts a transposition as two errors, which can exceed TYPO_THRESHOLD.
  const swaps = listLetterSwaps(queryWord)
  const words = [...itemCountByWord.keys()].filter(
    (word) =>
      word === queryWord ||
      isStemOf(word, queryWord) ||
      (isKnown
        ? isStemOf(queryWord, word)
        : word.startsWith(queryWord) || swaps.includes(word))
  )
  if (words.length > 0 || queryWord.length < MIN_STEM_LENGTH) {
    return new Map(
      words.map((word) => [word, word === queryWord ? 1 : INEXACT_SIMILARITY])
    )
  }
  return new Map(
    fuse
      .search(queryWord)
      .map(({ item, score = 0 }) => [item, INEXACT_SIMILARITY - score])
  )
}

/** Sums the best score of each of `queryWords`, doubled if a whole term matches. */
function scoreItem(terms: Term[], queryWords: WordScores[]): number {
  function scoreTerm(term: Term, scores: WordScores): number {
    const score = Math.max(0, ...term.map((word) => scores.get(word) ?? 0))
    if (score === 0) return 0
    const contentWords = removeStopWords(term)
    const matchedWords = contentWords.filter((word) =>
      queryWords.some((other) => other.has(word))
    )
    return score * (1 + matchedWords.length / contentWords.length)
  }

  return queryWords.reduce(
    (total, scores) =>
      total + Math.max(0, ...terms.map((term) => scoreTerm(term, scores))),
    0
  )
}

/**
 * Returns a search over `items` that accepts typos and whole sentences. Rare
 * words count most, and ties keep the order of `items`.
 */
export function createFuzzySearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[]
): Search<Item> {
  const entries = items.map((item) => ({
    item,
    terms: getTexts(item).map(splitWords),
  }))
  const vocabulary = buildVocabulary(entries.map(({ terms }) => terms))

  function weightByInverseFrequency(similarities: WordScores): WordScores {
    const itemCounts = [...similarities.keys()].map(
      (word) => vocabulary.itemCountByWord.get(word) ?? 0
    )
    const inverseFrequency = Math.log(
      1 + items.length / Math.max(1, ...itemCounts)
    )
    return new Map(
      [...similarities].map(([word, similarity]) => [
        word,
        similarity * inverseFrequency,
      ])
    )
  }

  return (query) => {
    const queryWords = parseQuery(query, vocabulary).map((word) =>
      weightByInverseFrequency(findSimilarWords(word, vocabulary))
    )
    const results = entries
      .map(({ item, terms }) => ({ item, score: scoreItem(terms, queryWords) }))
      .sort((first, second) => second.score - first.score)
    const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE
    return results
      .filter(({ score }) => score > minScore)
      .map(({ item }) => item)
  }
}
