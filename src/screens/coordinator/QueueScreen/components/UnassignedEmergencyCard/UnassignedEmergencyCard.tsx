import ActionButtons from "components/ActionButtons/ActionButtons"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useIsOnline } from "hooks/useIsOnline"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { describeReturn } from "screens/coordinator/returnReason"
import { useClaimJob } from "services/api/dispatch"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { describeFollowUp, isFollowUpDue } from "utils/dispatchText"
import { formatTimeAgo } from "utils/durationFormat"
import { formatAddress } from "utils/formatAddress"
import { joinDetails } from "utils/text"
import { useDispatchStatus } from "../../useDispatchStatus"
import styles from "./styles"

type Props = { job: JobSummary; now: Date }

export default function UnassignedEmergencyCard({ job, now }: Props) {
  const { t } = useTranslation(["coordinator", "dispatch", "notifications"])
  const navigation = useRootNavigation()
  usePrefetchJob(job)
  const isOnline = useIsOnline()
  const claim = useClaimJob(job.id)
  const dispatchStatus = useDispatchStatus(job, now)
  const returnText = describeReturn(job)
  const followUpText = describeFollowUp(job, now)

  const claimButton = {
    label: t("dispatch:claim.take"),
    isCompact: true,
    isDisabled: !isOnline,
    isLoading: claim.isPending,
    onPress: () => claim.mutate({}),
  }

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
        {returnText ? <IconText icon={Undo2} text={returnText} /> : null}
        {followUpText ? (
          <IconText
            icon={AlarmClock}
            variant="label"
            color={isFollowUpDue(job, now) ? "warning" : "primary"}
            text={followUpText}
          />
        ) : null}
        {dispatchStatus && <Notice {...dispatchStatus} />}
      </Touchable>
      <ActionButtons
        primary={{
          label: t("queue.findVendor"),
          isCompact: true,
          onPress: openAssignment,
        }}
        secondary={job.claimedById ? undefined : claimButton}
      />
    </Card>
  )
}
