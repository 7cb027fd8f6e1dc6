import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import MessageCircle from "lucide-react-native/icons/message-circle"
import UserX from "lucide-react-native/icons/user-x"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeReturn } from "screens/coordinator/returnReason"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { formatTimeAgo } from "utils/durationFormat"
import { formatAddress } from "utils/formatAddress"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = { job: JobSummary; now: Date }

export default function UnassignedEmergencyCard({ job, now }: Props) {
  const { t } = useTranslation(["coordinator", "notifications"])
  const navigation = useRootNavigation()
  usePrefetchJob(job)
  const returnText = describeReturn(job)

  function openAssignment() {
    navigation.navigate("AssignVendor", { jobId: job.id })
  }

  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={openAssignment}>
        <Row isWrapping justify="space-between">
          <UrgencyTag urgency="emergency" />
          <AppText variant="label" color="accent">
            {t("queue.reported", {
              timeAgo: formatTimeAgo(job.createdAt, now),
            })}
          </AppText>
        </Row>
        <Column>
          <AppText variant="rowTitle">{job.categoryName}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails([
              `#${job.jobNumber}`,
              job.organisationName,
              formatAddress(job),
            ])}
          </AppText>
        </Column>
        <AppText numberOfLines={2}>{job.description}</AppText>
        {job.unreadMessageCount > 0 && (
          <IconText
            icon={MessageCircle}
            variant="label"
            color="primary"
            text={t("notifications:unreadMessages", {
              count: job.unreadMessageCount,
            })}
          />
        )}
        {returnText ? (
          <Notice tone="warning" icon={UserX} title={returnText} />
        ) : null}
      </Touchable>
      <Button
        isCompact
        label={t("queue.findVendor")}
        onPress={openAssignment}
      />
    </Card>
  )
}
