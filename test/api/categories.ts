import type { Schemas } from "services/api/types"
import { signInAsRole } from "./accounts"

export const DEFAULT_CATEGORY_SLUG = "plumbing"

let cachedPage: Promise<Schemas["CategoryPage"]> | undefined

export async function getCategory(
  slug = DEFAULT_CATEGORY_SLUG
): Promise<Schemas["Category"]> {
  cachedPage ??= signInAsRole("coordinator").then(({ api }) =>
    api.get<Schemas["CategoryPage"]>("/categories?pageSize=200")
  )
  const category = (await cachedPage).results.find((row) => row.slug === slug)
  if (!category) throw new Error(`No category has the slug ${slug}`)
  return category
}
