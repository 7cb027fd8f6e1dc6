import i18n from "locales/i18n"
import type { Receipt } from "services/api/payments"
import { formatCardName } from "utils/cardFormat"

export function describePaymentMethod(receipt: Receipt): string {
  return receipt.method === "card"
    ? formatCardName({ brand: receipt.cardBrand, last4: receipt.cardLast4 })
    : i18n.t("payments:receipt.recordedMethod")
}
