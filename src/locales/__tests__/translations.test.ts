import en from "locales/en"
import es from "locales/es"

function flattenTexts(value, path = "") {
  if (typeof value === "string") return [[path, value]]
  return Object.entries(value).flatMap(([key, child]) =>
    flattenTexts(child, `${path}/${key}`)
  )
}

function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1])
  return [...new Set(names)].filter((name) => name !== "count").sort()
}

const englishTexts = new Map(flattenTexts(en))
const spanishTexts = new Map(flattenTexts(es))

test("every English key has a Spanish text", () => {
  const missingKeys = [...englishTexts.keys()].filter(
    (key) => !spanishTexts.get(key)
  )

  expect(missingKeys).toEqual([])
})

test("Spanish has no key that English lacks", () => {
  const extraKeys = [...spanishTexts.keys()].filter(
    (key) => !englishTexts.has(key)
  )

  expect(extraKeys).toEqual([])
})

test("both languages use the same placeholders", () => {
  const differingKeys = [...englishTexts]
    .filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(spanishTexts.get(key) ?? text).join()
    )
    .map(([key]) => key)

  expect(differingKeys).toEqual([])
})

test("English texts use American spelling", () => {
  const britishWords =
    /cheque|labour|colour|cancelled|postcode|(authori|organi|saniti)s/i
  const britishTexts = [...englishTexts.values()].filter((text) =>
    britishWords.test(text.replace(/{{.*?}}/g, ""))
  )

  expect(britishTexts).toEqual([])
})
