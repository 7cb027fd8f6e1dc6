import { View } from "react-native"
import AppText from "components/AppText/AppText"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDateTime } from "utils/dateFormat"
import { describeJobEvent } from "utils/jobEvents"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  job: JobDetail
  event: Schemas["JobEvent"]
  isNewest: boolean
  isOldest: boolean
}

export default function TimelineEvent({
  job,
  event,
  isNewest,
  isOldest,
}: Props) {
  const { id: userId } = useCurrentUser()
  const timeZone = job.location.timezone
  const description = describeJobEvent(event, { userId, timeZone })
  // The actor of an automatic approval is the vendor user who sent the quote.
  const isByOtherUser =
    event.actorId !== null &&
    event.actorId !== userId &&
    event.kind !== "quote_auto_approved"
  const needsActorName = isByOtherUser && !description.includes(event.actorName)

  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.dot, isNewest && styles.newestDot]} />
        {!isOldest && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isOldest && styles.spacedText]}>
        <AppText variant="label">
          {joinDetails([
            description,
            event.amount && formatMoney(event.amount, job.currency),
          ])}
        </AppText>
        {event.note ? (
          <AppText variant="bodySmall">{event.note}</AppText>
        ) : null}
        <AppText variant="caption" color="secondary">
          {joinDetails([
            formatDateTime(event.at, timeZone),
            needsActorName && event.actorName,
          ])}
        </AppText>
      </View>
    </View>
  )
}
