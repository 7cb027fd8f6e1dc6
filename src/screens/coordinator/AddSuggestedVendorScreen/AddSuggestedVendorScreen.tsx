import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useVendorSuggestion } from "services/api/vendorPreferences"
import SuggestedVendorForm from "./components/SuggestedVendorForm/SuggestedVendorForm"

export default function AddSuggestedVendorScreen({
  route,
}: ScreenProps<"AddSuggestedVendor">) {
  const { t } = useTranslation("myVendors")
  const suggestion = useVendorSuggestion(route.params.suggestionId)
  const categories = useCategories()

  if (!suggestion.data || !categories.data) {
    return (
      <FormFallbackScreen
        title={t("review.add")}
        query={suggestion.data ? categories : suggestion}
      />
    )
  }
  return (
    <SuggestedVendorForm
      suggestion={suggestion.data}
      categories={categories.data}
    />
  )
}
