import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import QueryFallback from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJob } from "services/api/jobs"
import { useMarkJobNotificationsRead } from "services/api/notifications"
import { describeJobStatus } from "utils/jobStatus"
import AssignmentForm from "./components/AssignmentForm/AssignmentForm"

export default function AssignVendorScreen({
  navigation,
  route,
}: ScreenProps<"AssignVendor">) {
  const { t } = useTranslation("coordinator")
  const { jobId } = route.params
  const query = useJob(jobId)
  useMarkJobNotificationsRead(jobId)
  const job = query.data
  const isAssignable = job?.allowedActions.some(
    (action) => action === "assign_vendor" || action === "unassign_vendor"
  )

  // A changed category has different matches, so the key resets the selection.
  if (job && isAssignable)
    return <AssignmentForm key={`${job.id}:${job.categoryId}`} job={job} />

  return (
    <Screen header={<Header title={t("assign.title")} />}>
      {job ? (
        <EmptyState
          illustration="inbox"
          title={t("assign.closedTitle")}
          message={describeJobStatus(job).detail}
          action={{
            label: t("assign.openJob"),
            onPress: () => navigation.popTo("JobDetail", { jobId }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards count={4} />} />
      )}
    </Screen>
  )
}
