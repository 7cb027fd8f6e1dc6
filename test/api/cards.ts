import type { Schemas } from "services/api/types"
import type { Account } from "./accounts"

export const VALID_CARD_NUMBER = "4242424242424242"
export const DECLINED_CARD_NUMBER = "4000000000000002"
export const CARD_EXPIRY = `12/${(new Date().getFullYear() + 3) % 100}`

export async function submitCardForm(
  formUrl: string,
  cardNumber: string
): Promise<void> {
  const response = await fetch(formUrl, {
    method: "POST",
    body: new URLSearchParams({ cardNumber, expiry: CARD_EXPIRY, cvc: "123" }),
  })
  if (!response.ok) throw new Error(`The card form returned ${response.status}`)
}

export async function addCard(
  { api }: Account,
  cardNumber = VALID_CARD_NUMBER
): Promise<Schemas["Card"]> {
  const { formUrl } = await api.post<{ formUrl: string }>("/cards/setup")
  await submitCardForm(formUrl, cardNumber)
  const cards = await api.get<{ results: Schemas["Card"][] }>("/cards")
  return cards.results.find((card) => cardNumber.endsWith(card.last4))!
}
