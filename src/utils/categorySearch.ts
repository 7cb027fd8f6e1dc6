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

export function groupCategories(categories: Category[]): GroupedCategories[] {
  const nameByGroup = new Map(
    categories.map(({ group, groupName }) => [group, groupName])
  )
  return [...nameByGroup].map(([group, name]) => ({
    group,
    name,
    categories: categories.filter((category) => category.group === group),
  }))
}
