import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "services/api/useApiQuery"
import ProfileFlow from "./components/ProfileFlow/ProfileFlow"

export default function KitchenProfileScreen({
  route,
}: ScreenProps<"KitchenProfile">) {
  const { t } = useTranslation("maintenance")
  const { locationId } = route.params
  const profile = useApiQuery("/locations/{locationId}/kitchen-profile", {
    params: { path: { locationId } },
  })

  if (!profile.data)
    return <FormFallbackScreen title={t("profile.title")} query={profile} />
  return (
    <ProfileFlow locationId={locationId} savedAnswers={profile.data.answers} />
  )
}
