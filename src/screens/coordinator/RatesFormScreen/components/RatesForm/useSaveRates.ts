import type { SaveCallbacks } from "components/FormScreen/FormScreen"
import { useSeenValue } from "hooks/useSeenValue"
import type { UseFormReturn } from "react-hook-form"
import { useLayoutEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { RateCard } from "services/api/rateCards"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDecimalInput } from "utils/decimalInput"
import { isSameValue } from "utils/fieldValues"
import { formatMoney } from "utils/numberFormat"
import { RATE_NAMES, type RatesValues } from "./schema"

type RatesSaving = {
  saveRates: (values: RatesValues, callbacks: SaveCallbacks) => void
  isSaving: boolean
}

/** Returns the existing cards that saving `values` would overwrite. */
function selectCards(rateCards: RateCard[], values: RatesValues): RateCard[] {
  return rateCards.filter(
    ({ categoryId, currency }) =>
      currency === values.currency && values.categoryIds.includes(categoryId)
  )
}

/** Does what `useEdit` does, for a form that writes several of `rateCards` at once. */
export function useSaveRates(
  form: UseFormReturn<RatesValues>,
  vendorId: string,
  rateCards: RateCard[]
): RatesSaving {
  const { t } = useTranslation("errors")
  const setRates = useApiWrite("POST /rate-cards/bulk")
  const seenCards = useSeenValue(rateCards, setRates.error)
  const previousCardsRef = useRef(seenCards)
  const { dirtyFields } = form.formState

  useLayoutEffect(() => {
    const previousCards = previousCardsRef.current
    if (previousCards === seenCards) return
    previousCardsRef.current = seenCards
    const values = form.getValues()
    for (const name of RATE_NAMES) {
      const listRates = (cards: RateCard[]) => [
        ...new Set(selectCards(cards, values).map((card) => card[name])),
      ]
      const rates = listRates(seenCards)
      if (isSameValue(rates, listRates(previousCards))) continue
      const value = rates
        .map((rate) => formatMoney(rate, values.currency))
        .join(", ")
      if (dirtyFields[name]) {
        const key = value ? "conflict.changed" : "conflict.cleared"
        form.setError(name, { message: t(key, { value }) })
      } else if (rates.length === 1) {
        form.resetField(name, { defaultValue: formatDecimalInput(rates[0], 2) })
      }
    }
  })

  function saveRates(values: RatesValues, callbacks: SaveCallbacks) {
    const { categoryIds, currency } = values
    const cards = selectCards(seenCards, values)
    const hasAddedCategory =
      cards.length < categoryIds.length ||
      categoryIds.some(
        (id) => !form.formState.defaultValues?.categoryIds?.includes(id)
      )
    const sentNames = RATE_NAMES.filter(
      (name) => hasAddedCategory || dirtyFields[name]
    )
    const pickRates = (source: RatesValues | RateCard) =>
      Object.fromEntries(sentNames.map((name) => [name, source[name]]))
    const expectedCards = cards.map((card) => ({
      categoryId: card.categoryId,
      ...pickRates(card),
    }))
    setRates.mutate(
      {
        vendorId,
        categoryIds,
        currency,
        ...pickRates(values),
        expectedValues: { rateCards: expectedCards },
      },
      callbacks
    )
  }

  return { saveRates, isSaving: setRates.isPending }
}
