import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Divider from "components/Divider/Divider"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useIsLargeText } from "hooks/useIsLargeText"
import { formatTimestamp } from "utils/dateFormat"
import { describeJobEvent } from "utils/jobEvents"
import { joinDetails } from "utils/text"
import TimelineEvent from "../TimelineEvent/TimelineEvent"
import styles from "./styles"

type Props = { job: JobDetail }

export default function Timeline({ job }: Props) {
  const { t } = useTranslation("job")
  const { id: userId } = useCurrentUser()
  const isLargeText = useIsLargeText()
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>()
  const isExpanded = isExpandedByUser ?? job.quotes.length === 0
  const timeZone = job.location.timezone
  const [latestEvent] = job.events
  if (!latestEvent) return null

  return (
    <View style={[styles.timeline, !isExpanded && styles.collapsed]}>
      <Divider />
      <Row justify="space-between" isWrapping={isLargeText}>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {isExpanded
            ? t("timeline.eventCount", { count: job.events.length })
            : joinDetails([
                formatTimestamp(latestEvent.at, timeZone),
                describeJobEvent(latestEvent, { userId, timeZone }),
              ])}
        </AppText>
        <TextButton
          label={t("timeline.toggle")}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          isExpanded={isExpanded}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        />
      </Row>
      {isExpanded &&
        job.events.map((event, index) => (
          <TimelineEvent
            key={event.id}
            job={job}
            event={event}
            isNewest={index === 0}
            isOldest={index === job.events.length - 1}
          />
        ))}
    </View>
  )
}
