import type { Category, CategoryGroup } from "services/api/categories"
import { createFuzzySearch, type Search } from "./fuzzySearch"

export type GroupedCategories = {
  group: CategoryGroup
  name: string
  categories: Category[]
}

// The index is built on the first keystroke.
const searchByCatalog = new WeakMap<Category[], Search<Category>>()

export function searchCategories(
  categories: Category[],
  query: string
): Category[] {
  const search =
    searchByCatalog.get(categories) ??
    createFuzzySearch(categories, (category) => category.keywords)
  searchByCatalog.set(categories, search)
  return search(query)
}

/** Whether `category` covers any job of its group, as "Plumbing" does. */
export function isGeneralCategory({ slug, group }: Category): boolean {
  return slug === group || slug === "equipment-repair"
}

/** Keeps the order of `categories`, except that a group's general one is last. */
export function groupCategories(categories: Category[]): GroupedCategories[] {
  const nameByGroup = new Map(
    categories.map(({ group, groupName }) => [group, groupName])
  )
  return [...nameByGroup].map(([group, name]) => ({
    group,
    name,
    categories: categories
      .filter((category) => category.group === group)
      .sort(
        (a, b) => Number(isGeneralCategory(a)) - Number(isGeneralCategory(b))
      ),
  }))
}
