import i18n from "locales/i18n"

/** "Visa ending 4242" */
export function formatCardName(card: { brand: string; last4: string }): string {
  return i18n.t("payments:card.name", { brand: card.brand, last4: card.last4 })
}

/** "Expires 04/29" */
export function formatCardExpiry(card: {
  expiryMonth: number
  expiryYear: number
}): string {
  return i18n.t("payments:card.expiry", {
    month: String(card.expiryMonth).padStart(2, "0"),
    year: String(card.expiryYear).slice(-2),
  })
}
