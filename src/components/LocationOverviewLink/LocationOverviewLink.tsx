import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { usePermission } from "hooks/usePermission"
import Store from "lucide-react-native/icons/store"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"

/** Renders only for an owner of several active locations. */
export default function LocationOverviewLink() {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const canOpen = usePermission("manage_organisation")
  const locationCount = useLocations().data?.length ?? 0

  if (!canOpen || locationCount < 2) return null
  return (
    <ListRow
      leading={<IconTile icon={Store} />}
      title={t("overview.open", { locationCount })}
      subtitle={t("overview.hint")}
      onPress={() => navigation.navigate("LocationOverview")}
    />
  )
}
