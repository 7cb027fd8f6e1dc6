import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import JobRow from "components/JobRow/JobRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { usePermission } from "hooks/usePermission"
import Pencil from "lucide-react-native/icons/pencil"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { type JobSummary, useJobs } from "services/api/jobs"
import { usePlan } from "services/api/plans"
import { formatDate } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import PlanFooter from "./components/PlanFooter/PlanFooter"
import PlanSummary from "./components/PlanSummary/PlanSummary"

export default function PlanDetailScreen({
  navigation,
  route,
}: ScreenProps<"PlanDetail">) {
  const { t } = useTranslation("maintenance")
  const { planId } = route.params
  const canEdit = usePermission("tailor_maintenance")
  const canManage = usePermission("manage_maintenance")
  const planQuery = usePlan(planId)
  const jobs = useJobs({ planId })
  const plan = planQuery.data
  const coordinatorCaption = useCoordinatorCaption(plan?.locationId)

  if (!plan)
    return <FormFallbackScreen title={t("plan.title")} query={planQuery} />

  function renderVisit(job: JobSummary) {
    return (
      <JobRow
        hidesSubject
        job={job}
        title={
          job.dueDate
            ? t("plan.visitDue", { date: formatDate(job.dueDate) })
            : job.categoryName
        }
        subtitle={joinDetails([`#${job.jobNumber}`, job.vendorName])}
        trailing={undefined}
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={plan.categoryName}
          subtitle={
            coordinatorCaption ??
            joinDetails([t("plan.title"), plan.locationName])
          }
          trailing={
            canEdit &&
            !plan.endedAt && (
              <IconButton
                icon={Pencil}
                label={t("planForm.edit.title")}
                onPress={() => navigation.navigate("EditPlan", { planId })}
              />
            )
          }
        />
      }
      footer={canManage && <PlanFooter plan={plan} />}
    >
      <PagedList
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => renderVisit(item)}
        header={<PlanSummary plan={plan} />}
        empty={
          <EmptyState
            isCompact
            illustration="calendar"
            title={t(
              plan.endedAt ? "plan.endedNoVisitsTitle" : "plan.noVisitsTitle"
            )}
            message={plan.endedAt ? undefined : t("plan.noVisitsMessage")}
          />
        }
      />
    </Screen>
  )
}
