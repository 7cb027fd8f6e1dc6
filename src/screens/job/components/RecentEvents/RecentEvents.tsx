import Column from "components/Column/Column"
import TextButton from "components/TextButton/TextButton"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import TimelineEvent from "../TimelineEvent/TimelineEvent"
import styles from "./styles"

const RECENT_EVENT_COUNT = 3

type Props = { job: JobDetail; onTimelinePress: () => void }

export default function RecentEvents({ job, onTimelinePress }: Props) {
  const { t } = useTranslation("job")
  const events = job.events.slice(0, RECENT_EVENT_COUNT)

  return (
    <Column>
      {events.map((event, index) => (
        <TimelineEvent
          key={event.id}
          isCompact
          job={job}
          event={event}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      ))}
      {job.events.length > events.length && (
        <TextButton
          label={t("timeline.showAll")}
          trailingIcon={ChevronDown}
          onPress={onTimelinePress}
          style={styles.link}
        />
      )}
    </Column>
  )
}
