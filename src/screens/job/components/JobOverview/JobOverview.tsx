import AccountNotices from "components/AccountNotices/AccountNotices"
import Column from "components/Column/Column"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { useDispatchOutcome } from "hooks/useDispatchOutlook"
import { usePermission } from "hooks/usePermission"
import type { JobDetail } from "services/api/jobs"
import { useUnsentVisits } from "services/outbox/useOutboxItems"
import JobContacts from "../JobContacts/JobContacts"
import JobNotices from "../JobNotices/JobNotices"
import RatingPrompt from "../RatingPrompt/RatingPrompt"
import RecentEvents from "../RecentEvents/RecentEvents"
import SavedReportHeadline from "../SavedReportHeadline/SavedReportHeadline"
import StatusHeadline from "../StatusHeadline/StatusHeadline"
import TechnicianRow from "../TechnicianRow/TechnicianRow"
import VendorPreferencePrompt from "../VendorPreferencePrompt/VendorPreferencePrompt"
import styles from "./styles"

type Props = {
  job: JobDetail
  onTimelinePress: () => void
  onRate: () => void
  onAssignTechnician: () => void
}

/** The summary above the tabs while the user has nothing to decide. */
export default function JobOverview({
  job,
  onTimelinePress,
  onRate,
  onAssignTechnician,
}: Props) {
  const canChooseVendors = usePermission("manage_organisation")
  const dispatchOutcome = useDispatchOutcome(job)
  const isReportPending =
    useUnsentVisits(job.id).at(-1)?.report?.refusalReason === null
  // The prompt must not compete with an open invoice.
  const isRatingDue =
    job.allowedActions.includes("rate_vendor") &&
    (job.status === "completed" || job.status === "paid")

  return (
    <Column gap="md" style={styles.overview}>
      {isReportPending ? (
        <SavedReportHeadline job={job} />
      ) : (
        <StatusHeadline job={job} timeZone={job.location.timezone} />
      )}
      <UnsentReportsNotice jobId={job.id} />
      {dispatchOutcome === "verification_required" && <AccountNotices />}
      <TechnicianRow job={job} onAssign={onAssignTechnician} />
      <JobContacts job={job} isCard />
      <JobNotices job={job} />
      {isRatingDue && <RatingPrompt onPress={onRate} />}
      {canChooseVendors && job.rating !== null && (
        <VendorPreferencePrompt job={job} rating={job.rating} />
      )}
      <RecentEvents job={job} onTimelinePress={onTimelinePress} />
    </Column>
  )
}
