import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import ChefHat from "lucide-react-native/icons/chef-hat"
import FileCheck from "lucide-react-native/icons/file-check"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeInspections } from "screens/maintenance/inspectionFormat"
import { useApiQuery } from "services/api/useApiQuery"
import styles from "./styles"

export default function KitchenLinks({ locationId }: { locationId: string }) {
  const { t } = useTranslation("maintenance")
  const { navigate } = useRootNavigation()
  const summary = useApiQuery("/locations/{locationId}/inspection-record", {
    params: { path: { locationId } },
  }).data?.summary
  const inspections = summary && describeInspections([summary])

  return (
    <Column gap="xs" style={styles.links}>
      <ListRow
        isCompact
        title={t("inspection.title")}
        subtitle={inspections?.text}
        leading={<IconTile icon={FileCheck} tone={inspections?.tone} />}
        onPress={() => navigate("InspectionRecord", { locationId })}
      />
      <ListRow
        isCompact
        title={t("profile.title")}
        subtitle={
          summary &&
          t(summary.hasProfile ? "profile.complete" : "profile.missing")
        }
        leading={<IconTile icon={ChefHat} />}
        onPress={() => navigate("KitchenProfile", { locationId })}
      />
    </Column>
  )
}
