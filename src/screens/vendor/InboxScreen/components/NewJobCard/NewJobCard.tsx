import ActionButtons from "components/ActionButtons/ActionButtons"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Row from "components/Row/Row"
import Tag from "components/Tag/Tag"
import Touchable from "components/Touchable/Touchable"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { isFuture } from "date-fns/isFuture"
import { useAcceptJob } from "hooks/useAcceptJob"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { formatDate, formatWindow } from "utils/dateFormat"
import { formatApplicableRate } from "utils/rates"
import { joinDetails } from "utils/text"
import AcceptanceCountdown from "../AcceptanceCountdown/AcceptanceCountdown"
import styles from "./styles"

type Props = { job: JobSummary; onCallOut: () => void; onReject: () => void }

export default function NewJobCard({ job, onCallOut, onReject }: Props) {
  const { t } = useTranslation(["vendor", "jobStatus"])
  const navigation = useRootNavigation()
  const acceptance = useAcceptJob(job.id)
  usePrefetchJob(job)

  const { currency, dueDate, applicableRate, tripFee } = job
  const isEmergency = job.urgency === "emergency"
  const nextWindow =
    !isEmergency && job.preferredWindows.find(({ end }) => isFuture(end))
  const detailText = joinDetails([
    job.photoCount > 0 && t("inbox.photoCount", { count: job.photoCount }),
    dueDate && t("jobStatus:dueOn", { date: formatDate(dueDate, "monthDay") }),
    nextWindow && formatWindow(nextWindow, job.timezone),
    applicableRate &&
      tripFee &&
      formatApplicableRate(applicableRate, tripFee, currency),
  ])

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      >
        <Row isWrapping justify="space-between">
          {dueDate && !isEmergency ? (
            <Tag label={t("jobStatus:recurring")} />
          ) : (
            <UrgencyTag urgency={job.urgency} />
          )}
          {job.acceptanceDeadline && (
            <AcceptanceCountdown deadline={job.acceptanceDeadline} />
          )}
        </Row>
        <ListRow
          isCompact
          title={job.categoryName}
          subtitle={joinDetails([
            `#${job.jobNumber}`,
            job.organisationName,
            `${job.locationName}, ${job.postcode}`,
          ])}
          leading={<CategoryIcon categoryId={job.categoryId} />}
        />
        <AppText numberOfLines={3}>{job.description}</AppText>
        <AppText variant="caption" color="secondary">
          {detailText}
        </AppText>
      </Touchable>
      <ActionButtons
        isOnlineOnly
        primary={{
          label: t("actions.accept"),
          isIrreversible: true,
          onPress: isEmergency ? onCallOut : acceptance.acceptJob,
          isLoading: acceptance.isPending,
          isCompact: true,
        }}
        secondary={{
          label: t("actions.reject"),
          onPress: onReject,
          isCompact: true,
        }}
      />
    </Card>
  )
}
