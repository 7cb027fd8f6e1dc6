import { type RouteProp, useRoute } from "@react-navigation/native"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import SelectedLocationChip from "components/SelectedLocationChip/SelectedLocationChip"
import TabHeader from "components/TabHeader/TabHeader"
import type { TabParamList } from "navigation/types"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import EquipmentList from "./components/EquipmentList/EquipmentList"
import PlanList from "./components/PlanList/PlanList"
import RecommendationList from "./components/RecommendationList/RecommendationList"

const SEGMENTS = ["recommended", "plans", "equipment"] as const

export default function MaintenanceScreen() {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const route = useRoute<RouteProp<TabParamList, "Maintenance">>()
  const segment = route.params?.segment ?? "recommended"

  function showSegment(nextSegment: typeof segment) {
    navigation.navigate("Tabs", {
      screen: "Maintenance",
      params: { segment: nextSegment },
    })
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("title")}>
          <SegmentedControl
            segments={SEGMENTS.map((value) => ({
              value,
              label: t(`segments.${value}`),
            }))}
            value={segment}
            onChange={showSegment}
          />
          {segment !== "equipment" && <SelectedLocationChip />}
        </TabHeader>
      }
    >
      {segment === "recommended" && <RecommendationList />}
      {segment === "plans" && <PlanList />}
      {segment === "equipment" && <EquipmentList />}
    </Screen>
  )
}
