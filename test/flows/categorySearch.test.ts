import { GUIDANCE_BY_SLUG } from "screens/request/guidance/symptoms"
import type { Schemas } from "services/api/types"
import { signInAsRole } from "test/api/accounts"
import phrases from "test/fixtures/searchPhrases.json"
import { searchCategories } from "utils/categorySearch"

let categories: Schemas["Category"][]

beforeAll(async () => {
  const { api } = await signInAsRole("coordinator")
  categories = (
    await api.get<Schemas["CategoryPage"]>("/categories?pageSize=200")
  ).results
})

function findSlugs(query: string): string[] {
  return searchCategories(categories, query).map(({ slug }) => slug)
}

test.each([
  ["en", 57],
  ["es", 28],
] as const)(
  "model-labelled phrases in %s find their category in the first three results at least %i times",
  (language, minHitCount) => {
    const hits = phrases[language].filter(({ phrase, slug }) =>
      findSlugs(phrase).slice(0, 3).includes(slug)
    )

    expect(hits.length).toBeGreaterThanOrEqual(minHitCount)
  }
)

test.each([
  ["frige", "reach-in-fridge-repair"],
  ["firdge", "reach-in-fridge-repair"],
  ["lowboy", "undercounter-fridge-repair"],
  ["low boy", "undercounter-fridge-repair"],
  ["walkin", "walk-in-cooler-repair"],
  ["AC", "air-conditioning-repair"],
  ["a/c", "air-conditioning-repair"],
  ["clogged", "drain-clearing"],
  ["PLOMERIA", "plumbing"],
])("%s lists %s first", (query, slug) => {
  expect(findSlugs(query)[0]).toBe(slug)
})

test.each(["xyzzy", "?!", "🔥"])("%s matches nothing", (query) => {
  expect(findSlugs(query)).toEqual([])
})

test("every category that has its own symptoms is in the catalog", () => {
  const slugs = categories.map(({ slug }) => slug)

  expect(slugs).toEqual(expect.arrayContaining(Object.keys(GUIDANCE_BY_SLUG)))
})
