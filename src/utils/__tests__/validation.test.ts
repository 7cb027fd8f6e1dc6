import { applyLanguage } from "locales/i18n"
import {
  createDecimalSchema,
  createEmailSchema,
  createOptionalDecimalSchema,
  createTextSchema,
} from "utils/validation"

function getFirstMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message
}

afterEach(() => applyLanguage("en"))

test("whitespace-only text fails as required", () => {
  expect(getFirstMessage(createTextSchema({ max: 10 }), "  ")).toBe(
    "Fill this in."
  )
})

test("a message uses the language at validation time", () => {
  const schema = createTextSchema({ max: 10 })

  applyLanguage("es")

  expect(getFirstMessage(schema, "")).toBe("Completa este campo.")
})

test("an e-mail address is trimmed", () => {
  expect(createEmailSchema().parse(" ana@example.com ")).toBe("ana@example.com")
})

test("a typed amount becomes a decimal string", () => {
  expect(createDecimalSchema().parse("$1,250")).toBe("1250.00")
})

test("an amount over the maximum names the maximum", () => {
  expect(getFirstMessage(createDecimalSchema({ max: 1000 }), "1000.01")).toBe(
    "Enter 1,000 or less."
  )
})

test("a blank optional amount becomes null", () => {
  expect(createOptionalDecimalSchema().parse(" ")).toBeNull()
})
