import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import CardActions from "screens/maintenance/components/CardActions/CardActions"
import { formatInterval } from "screens/maintenance/planFormat"
import { getDefaultDueDate, type PlanRequest } from "services/api/plans"
import { getToday } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = { planRequest: PlanRequest; onDecline: () => void }

export default function PlanRequestCard({ planRequest, onDecline }: Props) {
  const { t } = useTranslation("planRequests")
  const { navigate } = useRootNavigation()
  const {
    locationId,
    categoryId,
    categoryName,
    organisationName,
    everyDays,
    note,
  } = planRequest

  return (
    <Card>
      <ListRow
        isCompact
        title={categoryName}
        subtitle={joinDetails([organisationName, planRequest.locationName])}
        leading={<CategoryIcon categoryId={categoryId} />}
        onPress={() => navigate("LocationMaintenance", { locationId })}
      />
      {note ? <AppText>{note}</AppText> : null}
      <AppText variant="label">
        {everyDays ? formatInterval(everyDays) : t("review.noInterval")}
      </AppText>
      <CardActions
        title={`${categoryName}, ${organisationName}`}
        buttons={[
          {
            label: t("review.create"),
            variant: "secondary",
            onPress: () =>
              navigate("NewPlan", {
                locationId,
                categoryId,
                everyDays: everyDays ?? undefined,
                nextVisitDue: getDefaultDueDate(getToday()),
              }),
          },
        ]}
        removal={{ label: t("review.decline"), onPress: onDecline }}
      />
    </Card>
  )
}
