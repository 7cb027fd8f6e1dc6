import Big, { type BigSource } from "big.js"
import { getNumberFormatSettings } from "react-native-localize"

type DecimalError = "invalid" | "ambiguous" | "tooManyDecimals"

type ParsedDecimal =
  { value: Big; error?: undefined } | { value?: undefined; error: DecimalError }

const SURROUNDING_SYMBOLS = /^[\s$€£¥]+|[\s$€£¥%]+$/g

const NOTATIONS = [
  {
    decimalSeparator: ".",
    pattern: /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  },
  {
    decimalSeparator: ",",
    pattern: /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
  },
]

function parseWithPattern(text: string, pattern: RegExp): Big | undefined {
  const [, integerPart = "", fractionPart = ""] = pattern.exec(text) ?? []
  if (!integerPart && !fractionPart) return undefined
  return Big(`0${integerPart.replace(/\D/g, "")}.${fractionPart}0`)
}

/**
 * Parses a non-negative number typed with either decimal separator, because
 * some keypads offer only a comma. Text that is valid in both notations, such
 * as "1,250", is read in the device's notation.
 */
export function parseDecimal(text: string, maxDecimals = 2): ParsedDecimal {
  const numberText = text.replace(SURROUNDING_SYMBOLS, "")
  const candidates = NOTATIONS.flatMap(({ decimalSeparator, pattern }) => {
    const value = parseWithPattern(numberText, pattern)
    return value ? [{ decimalSeparator, value }] : []
  })
  const deviceSeparator = getNumberFormatSettings().decimalSeparator
  const candidate =
    candidates.find(
      ({ decimalSeparator }) => decimalSeparator === deviceSeparator
    ) ?? candidates[0]
  if (!candidate) return { error: "invalid" }

  const [, fractionPart = ""] = numberText.split(candidate.decimalSeparator)
  if (fractionPart.length > maxDecimals) {
    return { error: candidates.length > 1 ? "ambiguous" : "tooManyDecimals" }
  }
  return { value: candidate.value }
}

/** Returns `value` as field text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(
  value: BigSource | null | undefined,
  decimalCount?: number
): string {
  if (value === null || value === undefined) return ""
  return Big(value)
    .toFixed(decimalCount)
    .replace(".", getNumberFormatSettings().decimalSeparator)
}
