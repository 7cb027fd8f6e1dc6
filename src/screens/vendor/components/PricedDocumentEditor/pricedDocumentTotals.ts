// The server repeats this calculation. Both are tested with money_vectors.json.
import Big from "big.js"
import i18n from "locales/i18n"
import { parseDecimal } from "utils/decimalInput"
import { formatMoney, type TaxSettings } from "utils/numberFormat"
import { MAX_AMOUNT } from "utils/validation"
import type { LineValues } from "./pricedDocumentForm"

/** A line's raw input. Text that does not parse as a number counts as 0. */
type TypedLine = Pick<LineValues, "kind" | "qty" | "unitPrice">

type Totals = TaxSettings & { subtotal: string; tax: string; total: string }

function roundMoney(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp)
}

export function calculateLineAmount({ kind, qty, unitPrice }: TypedLine): Big {
  const quantity = parseDecimal(qty).value ?? Big(0)
  const amount = roundMoney(quantity.times(parseDecimal(unitPrice).value ?? 0))
  return kind === "discount" ? Big(0).minus(amount) : amount
}

function calculateSubtotal(lines: readonly TypedLine[]): Big {
  return lines.reduce(
    (sum, line) => sum.plus(calculateLineAmount(line)),
    Big(0)
  )
}

export function calculateTotals(
  lines: readonly TypedLine[],
  { taxRate, isLabourTaxed }: TaxSettings
): Totals {
  const subtotal = calculateSubtotal(lines)
  const taxableAmount = isLabourTaxed
    ? subtotal
    : calculateSubtotal(lines.filter(({ kind }) => kind !== "labour"))
  const tax = taxableAmount.gt(0)
    ? roundMoney(taxableAmount.times(taxRate))
    : Big(0)
  return {
    subtotal: subtotal.toFixed(2),
    taxRate,
    isLabourTaxed,
    tax: tax.toFixed(2),
    total: subtotal.plus(tax).toFixed(2),
  }
}

/** Returns the reason that the server would reject `totals`, if there is one. */
export function findTotalsError(
  totals: Totals,
  currency: string
): string | undefined {
  if (Big(totals.subtotal).lt(0)) return i18n.t("pricing:discount.tooLarge")
  if (Big(totals.total).lte(MAX_AMOUNT)) return undefined
  return i18n.t("pricing:totalTooLarge", {
    max: formatMoney(MAX_AMOUNT, currency),
  })
}
