import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import JobWarnings from "components/JobWarnings/JobWarnings"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Repeat from "lucide-react-native/icons/repeat"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatDate } from "utils/dateFormat"
import { useRepeatRequest } from "../../hooks/useRepeatRequest"
import JobContacts from "../JobContacts/JobContacts"
import JobEquipmentRow from "../JobEquipmentRow/JobEquipmentRow"
import RatingPrompt from "../RatingPrompt/RatingPrompt"
import RequestRow from "../RequestRow/RequestRow"
import StatusCard from "../StatusCard/StatusCard"
import Timeline from "../Timeline/Timeline"

type Props = { job: JobDetail; onRate: () => void }

export default function JobOverview({ job, onRate }: Props) {
  const { t } = useTranslation(["job", "jobStatus"])
  const repeatRequest = useRepeatRequest(job)
  const closingEvent = job.events.find(
    ({ kind }) => kind === "closed_unrepaired"
  )
  // The prompt must not compete with an open invoice.
  const isRatingDue =
    job.allowedActions.includes("rate_vendor") &&
    (job.status === "completed" || job.status === "paid")

  return (
    <Column gap="sm">
      <StatusCard job={job} timeZone={job.location.timezone}>
        <Timeline job={job} />
      </StatusCard>
      <JobWarnings job={job} />
      {closingEvent && (
        <Notice
          tone="warning"
          title={t("overview.unrepaired")}
          message={closingEvent.note}
          action={job.nextStep === "none" ? undefined : repeatRequest}
        />
      )}
      <Column>
        <RequestRow job={job} />
        {job.equipment && (
          <JobEquipmentRow job={job} equipment={job.equipment} />
        )}
        {job.dueDate && (
          <ListRow
            isCompact
            leading={<IconTile icon={Repeat} />}
            title={t("overview.plannedVisit")}
            subtitle={t("jobStatus:dueOn", { date: formatDate(job.dueDate) })}
          />
        )}
        <JobContacts job={job} />
      </Column>
      {isRatingDue && <RatingPrompt onPress={onRate} />}
    </Column>
  )
}
