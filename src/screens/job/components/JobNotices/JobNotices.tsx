import JobWarnings from "components/JobWarnings/JobWarnings"
import Notice from "components/Notice/Notice"
import UnconfirmedWorkNotice from "components/UnconfirmedWorkNotice/UnconfirmedWorkNotice"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useRepeatRequest } from "../../hooks/useRepeatRequest"

type Props = { job: JobDetail }

/** Shows the warnings that apply to the whole of `job`, not to one document. */
export default function JobNotices({ job }: Props) {
  const { t } = useTranslation("job")
  const repeatRequest = useRepeatRequest(job)
  const closingEvent = job.events.find(
    ({ kind }) => kind === "closed_unrepaired"
  )

  return (
    <>
      <JobWarnings job={job} />
      <UnconfirmedWorkNotice job={job} />
      {closingEvent && (
        <Notice
          tone="warning"
          title={t("overview.unrepaired")}
          message={closingEvent.note}
          action={job.nextStep === "none" ? undefined : repeatRequest}
        />
      )}
    </>
  )
}
