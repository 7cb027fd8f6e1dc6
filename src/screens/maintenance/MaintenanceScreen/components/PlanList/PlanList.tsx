import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import { usePermission } from "hooks/usePermission"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import PlanRow from "screens/maintenance/components/PlanRow/PlanRow"
import { usePlans } from "services/api/plans"
import PlanRequestRows from "../PlanRequestRows/PlanRequestRows"

export default function PlanList() {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const locationId = useSelectedLocation()?.id
  const plans = usePlans(locationId)
  const canRequestPlans = usePermission("decide_recommendations")

  return (
    <PagedList
      key={locationId}
      query={plans}
      items={plans.data}
      keyExtractor={(plan) => plan.id}
      renderItem={({ item }) => <PlanRow plan={item} />}
      header={
        canRequestPlans ? (
          <PlanRequestRows locationId={locationId} />
        ) : undefined
      }
      empty={
        <EmptyState
          illustration="calendar"
          title={t("plan.emptyTitle")}
          message={t("plan.emptyMessage")}
          action={{
            label: t("plan.emptyAction"),
            onPress: () =>
              navigation.navigate("Tabs", {
                screen: "Maintenance",
                params: { segment: "recommended" },
              }),
          }}
        />
      }
    />
  )
}
