import Notice from "components/Notice/Notice"
import { useExternalLinks } from "hooks/useExternalLinks"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"

type Props = { location: Location; categoryId: string; isEmergency: boolean }

/** Warns that no vendor serves `location`. Renders nothing while that is unknown. */
export default function CoverageNotice({
  location,
  categoryId,
  isEmergency,
}: Props) {
  const { t } = useTranslation("request")
  const { role, supportPhone } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const coverage = useApiQuery(
    "/locations/{locationId}/coverage/{categoryId}",
    {
      params: { path: { locationId: location.id, categoryId } },
    }
  ).data
  if (!coverage || coverage.isServed) return null

  const isRestaurant = role !== "coordinator"
  const callAction = {
    label: t("coverage.call"),
    onPress: () => callPhone(supportPhone),
  }

  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      title={t("coverage.title", { postcode: location.postcode })}
      message={isRestaurant ? t("coverage.message") : undefined}
      action={
        isRestaurant && isEmergency && supportPhone ? callAction : undefined
      }
    />
  )
}
