import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import JobProgressBar from "components/JobProgressBar/JobProgressBar"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"

type Props = { job: JobDetail }

/** Replaces `StatusHeadline` while the visit report of `job` is pending. */
export default function SavedReportHeadline({ job }: Props) {
  const { t } = useTranslation("visitReports")

  return (
    <Column gap="md">
      <Column gap="xxs">
        <AppText role="heading" variant="label" color="warning">
          {t("pendingTitle")}
        </AppText>
        <AppText variant="question">{t("saved")}</AppText>
        <AppText color="secondary">{t("pendingDetail")}</AppText>
      </Column>
      <JobProgressBar job={job} />
    </Column>
  )
}
