import Big, { type BigSource } from "big.js"
import i18n from "locales/i18n"
import { getNumberFormatter } from "./intlFormatters"

const COMPACT_UNITS = [
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
]

function formatCurrency(
  amount: Big,
  currency: string,
  decimalCount: number
): string {
  // Intl prints a minus sign for -0.
  const value = amount.round(decimalCount, Big.roundHalfUp).toNumber() || 0
  return getNumberFormatter({
    style: "currency",
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(value)
}

function isInteger(value: Big): boolean {
  return value.mod(1).eq(0)
}

/** "$1,250.00" */
export function formatMoney(amount: BigSource, currency: string): string {
  return formatCurrency(Big(amount), currency, 2)
}

/** Omits zero cents, for rates and limits: "$110", but "$110.50". */
export function formatShortMoney(amount: BigSource, currency: string): string {
  const value = Big(amount)
  return formatCurrency(value, currency, isInteger(value) ? 0 : 2)
}

/** Rounds `amount` to an integer, for estimates and summaries: "$13,900". */
export function formatRoundedMoney(
  amount: BigSource,
  currency: string
): string {
  return formatCurrency(Big(amount), currency, 0)
}

/** "+$125.00" or "-$45.00" */
export function formatMoneyDifference(
  amount: BigSource,
  currency: string
): string {
  return (Big(amount).gt(0) ? "+" : "") + formatMoney(amount, currency)
}

/** "$2.6k". Hermes on iOS ignores `notation: "compact"`. */
export function formatCompactMoney(
  amount: BigSource,
  currency: string
): string {
  const value = Big(amount)
  const unit = COMPACT_UNITS.find(({ divisor }) => value.gte(divisor))
  if (!unit) return formatRoundedMoney(value, currency)

  const scaledValue = value.div(unit.divisor).round(1)
  const decimalCount = scaledValue.gte(100) || isInteger(scaledValue) ? 0 : 1
  return formatCurrency(scaledValue, currency, decimalCount).replace(
    /\d(?=\D*$)/,
    (lastDigit) => lastDigit + unit.suffix
  )
}

export function getCurrencySymbol(currency: string): string {
  return formatRoundedMoney(0, currency).replace("0", "").trim()
}

/** "1.5" or "1,200", with no trailing zeros. */
export function formatNumber(
  value: BigSource,
  maximumFractionDigits = 3
): string {
  return getNumberFormatter({ maximumFractionDigits }).format(Number(value))
}

/** Formats a fraction: 0.08875 gives "9%", or "8.875%" with 3 digits. */
export function formatPercent(
  fraction: BigSource,
  maximumFractionDigits = 0
): string {
  return getNumberFormatter({ style: "percent", maximumFractionDigits }).format(
    Number(fraction)
  )
}

export function formatTaxRate(taxRate: BigSource): string {
  return formatPercent(taxRate, 3)
}

export type TaxSettings = { taxRate: string; isLabourTaxed: boolean }

/** "8.875%" or "8.875% (labor not taxed)" */
export function formatTaxSettings({
  taxRate,
  isLabourTaxed,
}: TaxSettings): string {
  const rate = formatTaxRate(taxRate)
  return isLabourTaxed ? rate : i18n.t("pricing:tax.exceptLabour", { rate })
}
