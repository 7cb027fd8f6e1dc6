// Messages are translated during validation, so a schema defined at module
// level uses the current language.
import i18n from "locales/i18n"
import { z } from "zod/v3"
import { parseDecimal } from "./decimalInput"
import { formatNumber } from "./numberFormat"

export const MAX_AMOUNT = 999_999_999.99
const MAX_EMAIL_LENGTH = 254

type TextSchema<Output = string> = z.ZodType<Output, z.ZodTypeDef, string>

type TextRules = { min?: number; max: number }

type DecimalRules = { maxDecimals?: number; min?: number; max?: number }

/** Trims the text. It is required unless `min` is 0. */
export function createTextSchema({ min = 1, max }: TextRules): TextSchema {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length >= min,
      (text) => ({
        message: text
          ? i18n.t("validation.tooShort", { min })
          : i18n.t("validation.required"),
      })
    )
    .refine(
      (text) => text.length <= max,
      () => ({ message: i18n.t("validation.tooLong", { max }) })
    )
}

/** The server validates the number, and removes a pasted label around it. */
export const phoneSchema = createTextSchema({ min: 0, max: 80 })

export function createEmailSchema({ isOptional = false } = {}): TextSchema {
  return createTextSchema({
    min: isOptional ? 0 : 1,
    max: MAX_EMAIL_LENGTH,
  }).refine(
    (text) => !text || z.string().email().safeParse(text).success,
    () => ({ message: i18n.t("validation.email") })
  )
}

/** For a required picker or chip field, whose empty value is "". */
export function createChoiceSchema(): TextSchema {
  return z
    .string()
    .refine(Boolean, () => ({ message: i18n.t("validation.choice") }))
}

/** For a required date field, whose empty value is "". */
export function createDateSchema(): TextSchema {
  return z
    .string()
    .refine(Boolean, () => ({ message: i18n.t("validation.date") }))
}

function convertDecimal(
  text: string,
  { maxDecimals = 2, min = 0, max = MAX_AMOUNT }: DecimalRules,
  context: z.RefinementCtx
): string {
  function addError(message: string): never {
    context.addIssue({ code: z.ZodIssueCode.custom, message })
    return z.NEVER
  }

  if (!text.trim()) return addError(i18n.t("validation.required"))
  const { value, error } = parseDecimal(text, maxDecimals)
  if (error) {
    return addError(
      maxDecimals === 0
        ? i18n.t("validation.wholeNumber")
        : i18n.t(`validation.decimal.${error}`, {
            text: text.trim(),
            maxDecimals,
          })
    )
  }
  if (value.lt(min))
    return addError(i18n.t("validation.tooSmall", { min: formatNumber(min) }))
  if (value.gt(max))
    return addError(i18n.t("validation.tooLarge", { max: formatNumber(max) }))
  return value.toFixed(maxDecimals)
}

/** Converts typed text to the API's decimal string: "1,250" to "1250.00". */
export function createDecimalSchema(rules: DecimalRules = {}): TextSchema {
  return z
    .string()
    .transform((text, context) => convertDecimal(text, rules, context))
}

/** As `createDecimalSchema`, but blank text converts to null. */
export function createOptionalDecimalSchema(
  rules: DecimalRules = {}
): TextSchema<string | null> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() ? convertDecimal(text, rules, context) : null
    )
}

/** For an optional date field, whose empty value "" is sent as null. */
export const optionalDateSchema = z.string().transform((date) => date || null)
