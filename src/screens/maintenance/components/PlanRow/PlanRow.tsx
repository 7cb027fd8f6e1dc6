import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import {
  describePlanStatus,
  formatInterval,
} from "screens/maintenance/planFormat"
import type { Plan } from "services/api/plans"
import { joinDetails } from "utils/text"

export default function PlanRow({ plan }: { plan: Plan }) {
  const navigation = useRootNavigation()
  const status = describePlanStatus(plan)

  return (
    <ListRow
      title={plan.categoryName}
      status={status.text}
      statusColor={status.color}
      subtitle={joinDetails([
        formatInterval(plan.everyDays),
        plan.equipmentLabel,
        plan.locationName,
      ])}
      leading={<CategoryIcon categoryId={plan.categoryId} />}
      onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
    />
  )
}
