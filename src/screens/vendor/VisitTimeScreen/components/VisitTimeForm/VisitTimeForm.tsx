import { zodResolver } from "@hookform/resolvers/zod"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import PeriodFields from "screens/vendor/components/PeriodFields/PeriodFields"
import {
  createPeriodSchema,
  getPeriodValues,
} from "screens/vendor/components/PeriodFields/periodForm"
import { formatJobSubtitle } from "screens/vendor/formatJobSubtitle"
import { useCorrectVisitTime } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { getToday, getZonedDate } from "utils/dates"

type Props = { job: JobDetail; visit: Schemas["Appointment"] }

export default function VisitTimeForm({ job, visit }: Props) {
  const { t } = useTranslation("vendor")
  const timeZone = job.location.timezone
  const correction = useCorrectVisitTime(job.id)
  const recordedPeriod = {
    start: visit.startedAt ?? visit.start,
    end: visit.finishedAt ?? visit.end,
  }
  const form = useForm({
    resolver: zodResolver(createPeriodSchema(timeZone)),
    defaultValues: getPeriodValues(recordedPeriod, timeZone),
  })

  return (
    <FormScreen
      title={t("visitTime.title")}
      subtitle={formatJobSubtitle(job)}
      form={form}
      onSave={(workedPeriod, callbacks) =>
        correction.mutate({ appointmentId: visit.id, workedPeriod }, callbacks)
      }
      isSaving={correction.isPending}
      successMessage={t("visitTime.done")}
    >
      <PeriodFields
        control={form.control}
        minDate={getZonedDate(job.createdAt, timeZone)}
        maxDate={getToday(timeZone)}
      />
      <Notice
        title={t("visitTime.noticeTitle")}
        message={t("visitTime.noticeMessage")}
      />
    </FormScreen>
  )
}
