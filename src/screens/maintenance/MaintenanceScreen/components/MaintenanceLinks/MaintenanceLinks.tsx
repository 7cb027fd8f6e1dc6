import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { usePermission } from "hooks/usePermission"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import ChefHat from "lucide-react-native/icons/chef-hat"
import FileCheck from "lucide-react-native/icons/file-check"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describeInspections } from "screens/maintenance/inspectionFormat"
import type { InspectionSummary } from "services/api/inspections"
import { useAllPagesQuery } from "services/api/pagination"
import type { Tone } from "styles/theme"
import LocationLinkRow from "../LocationLinkRow/LocationLinkRow"
import styles from "./styles"

type Props = { locationId: string | undefined; snoozedCount: number }

export default function MaintenanceLinks({ locationId, snoozedCount }: Props) {
  const { t } = useTranslation("maintenance")
  const { navigate } = useRootNavigation()
  const canManage = usePermission("manage_maintenance")
  const summaries = useAllPagesQuery("/inspection-summaries")

  function describeProfiles(rows: readonly InspectionSummary[]): {
    text: string
    tone: Tone
  } {
    const count = rows.filter((row) => !row.hasProfile).length
    if (count === 0) return { text: t("profile.complete"), tone: "neutral" }
    const text =
      count === rows.length
        ? t("profile.invitation")
        : t("profile.missingAt", { count })
    return { text, tone: "warning" }
  }

  function renderLocationRows(rows: readonly InspectionSummary[]) {
    return (
      <View>
        <LocationLinkRow
          title={t("inspection.title")}
          icon={FileCheck}
          summaries={rows}
          describeLocations={describeInspections}
          onOpen={(params) => navigate("InspectionRecord", params)}
        />
        {canManage && (
          <LocationLinkRow
            title={t("profile.title")}
            icon={ChefHat}
            summaries={rows}
            describeLocations={describeProfiles}
            onOpen={(params) => navigate("KitchenProfile", params)}
          />
        )}
      </View>
    )
  }

  return (
    <View style={styles.links}>
      <QueryView
        isCompact
        query={summaries}
        skeleton={<SkeletonRows count={2} />}
      >
        {(rows) =>
          renderLocationRows(
            rows.filter((row) => !locationId || row.locationId === locationId)
          )
        }
      </QueryView>
      {snoozedCount > 0 && (
        <ListRow
          title={t("snoozed.title")}
          subtitle={t("snoozed.count", { count: snoozedCount })}
          leading={<IconTile icon={AlarmClock} tone="neutral" />}
          onPress={() => navigate("SnoozedRecommendations")}
        />
      )}
    </View>
  )
}
