import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useRateCards } from "services/api/rateCards"
import { useVendor } from "services/api/vendors"
import RatesForm from "./components/RatesForm/RatesForm"

export default function RatesFormScreen({ route }: ScreenProps<"RatesForm">) {
  const { t } = useTranslation("coordinator")
  const { vendorId, rateCardIds } = route.params
  const vendor = useVendor(vendorId)
  const rateCards = useRateCards(vendorId)
  const title = t(rateCardIds ? "rates.edit" : "rates.set")

  if (!vendor.data || !rateCards.data) {
    return (
      <FormFallbackScreen
        title={title}
        query={vendor.data ? rateCards : vendor}
      />
    )
  }
  return (
    <RatesForm
      title={title}
      vendor={vendor.data}
      rateCards={rateCards.data}
      editedIds={rateCardIds}
    />
  )
}
