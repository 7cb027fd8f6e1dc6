// The ETags of whole lists. They are keyed by the identity of the cached array, so a
// list that is patched, evicted or cleared loses them, and is then fetched in full.
import { replaceEqualDeep } from "@tanstack/react-query"

export type TaggedPage<Row> = {
  results: Row[]
  next: string | null
  etag: string | null
}

type PageValidator = Omit<TaggedPage<unknown>, "results"> & { rowCount: number }

type StoredList = { rows: unknown[]; pageValidators: PageValidator[] }

const validatorsByRows = new WeakMap<unknown[], PageValidator[]>()

function getValidators(data: unknown): PageValidator[] | undefined {
  return Array.isArray(data) ? validatorsByRows.get(data) : undefined
}

/** Returns the rows of `pages`, from which `splitPages` can restore them. */
export function joinPages<Row>(pages: TaggedPage<Row>[]): Row[] {
  const rows = pages.flatMap((page) => page.results)
  validatorsByRows.set(
    rows,
    pages.map(({ results, next, etag }) => ({
      next,
      etag,
      rowCount: results.length,
    }))
  )
  return rows
}

/** Returns the pages that `rows` arrived in, or none if they are unknown. */
export function splitPages<Row>(rows: Row[] = []): TaggedPage<Row>[] {
  const remainingRows = [...rows]
  return (getValidators(rows) ?? []).map(({ rowCount, ...page }) => ({
    ...page,
    results: remainingRows.splice(0, rowCount),
  }))
}

/** The library's structural sharing, whose copy keeps the validators of `newData`. */
export function shareListStructure(
  oldData: unknown,
  newData: unknown
): unknown {
  const data = replaceEqualDeep(oldData, newData)
  const validators = getValidators(newData)
  if (validators) validatorsByRows.set(data as unknown[], validators)
  return data
}

/** Returns the stored form of a query's `data`, which includes a list's validators. */
export function serializeQueryData(data: unknown): unknown {
  const pageValidators = getValidators(data)
  return pageValidators ? { rows: data, pageValidators } : data
}

export function deserializeQueryData(storedData: unknown): unknown {
  if (!isStoredList(storedData)) return storedData
  validatorsByRows.set(storedData.rows, storedData.pageValidators)
  return storedData.rows
}

function isStoredList(data: unknown): data is StoredList {
  return typeof data === "object" && data !== null && "pageValidators" in data
}
