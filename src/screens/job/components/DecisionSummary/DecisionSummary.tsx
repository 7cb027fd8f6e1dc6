import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import JobProgressBar from "components/JobProgressBar/JobProgressBar"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useIsLargeText } from "hooks/useIsLargeText"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { describeDetailedStatus } from "../../jobStatusText"
import { isWorkOutstanding } from "../../jobProgress"
import JobContacts from "../JobContacts/JobContacts"
import styles from "./styles"

type Props = { job: JobDetail; onTimelinePress: () => void }

/** Replaces JobOverview with two rows, so that the decision fits on the screen. */
export default function DecisionSummary({ job, onTimelinePress }: Props) {
  const { t } = useTranslation("job")
  const isLargeText = useIsLargeText()
  const status = describeDetailedStatus(job)

  return (
    <Column gap="sm">
      <Column>
        <Row justify="space-between" isWrapping={isLargeText}>
          <Row isWrapping style={styles.status}>
            <AppText role="heading" variant="label" color={status.tone}>
              {status.title}
            </AppText>
            {job.urgency === "emergency" && isWorkOutstanding(job) && (
              <UrgencyTag urgency={job.urgency} />
            )}
          </Row>
          <TextButton
            label={t("timeline.title")}
            trailingIcon={ChevronDown}
            onPress={onTimelinePress}
          />
        </Row>
        <JobProgressBar job={job} />
      </Column>
      <JobContacts job={job} />
    </Column>
  )
}
