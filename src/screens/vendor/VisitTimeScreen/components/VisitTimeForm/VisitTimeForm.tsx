import { zodResolver } from "@hookform/resolvers/zod"
import FieldMessage from "components/FieldMessage/FieldMessage"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import { useSeenValue } from "hooks/useSeenValue"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import PeriodFields from "screens/vendor/components/PeriodFields/PeriodFields"
import {
  createPeriodSchema,
  getPeriodValues,
} from "screens/vendor/components/PeriodFields/periodForm"
import { formatJobSubtitle } from "screens/vendor/formatJobSubtitle"
import { isEditConflict } from "services/api/errors"
import { useCorrectVisitTime } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatWindow } from "utils/dateFormat"
import { getToday, getZonedDate } from "utils/dates"

type Props = { job: JobDetail; visit: Schemas["Appointment"] }

export default function VisitTimeForm({ job, visit }: Props) {
  const { t } = useTranslation(["vendor", "errors"])
  const timeZone = job.location.timezone
  const correction = useCorrectVisitTime(job.id)
  const recordedPeriod = useSeenValue(
    {
      start: visit.startedAt ?? visit.start,
      end: visit.finishedAt ?? visit.end,
    },
    correction.error
  )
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
        correction.mutate(
          {
            appointmentId: visit.id,
            workedPeriod,
            expectedValues: { workedPeriod: recordedPeriod },
          },
          callbacks
        )
      }
      isSaving={correction.isPending}
      successMessage={t("visitTime.done")}
    >
      <PeriodFields
        control={form.control}
        minDate={getZonedDate(job.createdAt, timeZone)}
        maxDate={getToday(timeZone)}
      />
      {isEditConflict(correction.error) && (
        <FieldMessage
          error={t("errors:conflict.changed", {
            value: formatWindow(recordedPeriod, timeZone),
          })}
        />
      )}
      <Notice
        title={t("visitTime.noticeTitle")}
        message={t("visitTime.noticeMessage")}
      />
    </FormScreen>
  )
}
