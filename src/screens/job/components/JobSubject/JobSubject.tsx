import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Repeat from "lucide-react-native/icons/repeat"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatDate } from "utils/dateFormat"
import JobEquipmentRow from "../JobEquipmentRow/JobEquipmentRow"
import RequestRow from "../RequestRow/RequestRow"

type Props = { job: JobDetail }

/** Lists what `job` is about: its request, equipment and plan. */
export default function JobSubject({ job }: Props) {
  const { t } = useTranslation(["job", "jobStatus"])

  return (
    <Column>
      <RequestRow job={job} />
      {job.equipment && <JobEquipmentRow job={job} equipment={job.equipment} />}
      {job.dueDate && (
        <ListRow
          isCompact
          leading={<IconTile icon={Repeat} />}
          title={t("overview.plannedVisit")}
          subtitle={t("jobStatus:dueOn", { date: formatDate(job.dueDate) })}
        />
      )}
    </Column>
  )
}
