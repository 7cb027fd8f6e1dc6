import Big from "big.js"
import { formatMoney } from "utils/numberFormat"

export function formatTotal(
  invoices: readonly { amount: string }[],
  currency: string
): string {
  const total = invoices.reduce((sum, { amount }) => sum.plus(amount), Big(0))
  return formatMoney(total, currency)
}
