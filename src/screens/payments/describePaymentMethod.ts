import i18n from "locales/i18n"
import type { Receipt } from "services/api/payments"
import { formatCardName } from "utils/cardFormat"

export function describePaymentMethod(receipt: Receipt): string {
  if (receipt.method !== "card")
    return i18n.t("payments:receipt.recordedMethod")
  // A charge that was reconciled after a restore has no card details.
  return receipt.cardLast4
    ? formatCardName({ brand: receipt.cardBrand, last4: receipt.cardLast4 })
    : i18n.t("payments:receipt.cardMethod")
}
