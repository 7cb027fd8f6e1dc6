// The server repeats this calculation. Both are tested with money_vectors.json.
import Big from "big.js"
import { parseDecimal } from "utils/decimalInput"

/** A line's raw input. Text that does not parse as a number counts as 0. */
type TypedLine = { qty: string; unitPrice: string }

type Totals = {
  subtotal: string
  taxRate: string
  tax: string
  total: string
}

function roundMoney(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp)
}

export function calculateLineAmount({ qty, unitPrice }: TypedLine): Big {
  const quantity = parseDecimal(qty).value ?? Big(0)
  return roundMoney(quantity.times(parseDecimal(unitPrice).value ?? 0))
}

export function calculateTotals(
  lines: readonly TypedLine[],
  taxRate: string
): Totals {
  const subtotal = lines.reduce(
    (sum, line) => sum.plus(calculateLineAmount(line)),
    Big(0)
  )
  const tax = roundMoney(subtotal.times(taxRate))
  return {
    subtotal: subtotal.toFixed(2),
    taxRate,
    tax: tax.toFixed(2),
    total: subtotal.plus(tax).toFixed(2),
  }
}
