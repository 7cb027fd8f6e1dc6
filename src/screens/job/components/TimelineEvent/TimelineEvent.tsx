import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDateTime, formatTimestamp } from "utils/dateFormat"
import { describeJobEvent, formatActorName } from "utils/jobEvents"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  job: JobDetail
  event: Schemas["JobEvent"]
  isFirst: boolean
  isLast: boolean
  /** Shows a short timestamp beside the event, instead of a full one below it. */
  isCompact?: boolean
}

export default function TimelineEvent({
  job,
  event,
  isFirst,
  isLast,
  isCompact = false,
}: Props) {
  const user = useCurrentUser()
  const isLargeText = useIsLargeText()
  const hasTimeColumn = isCompact && !isLargeText
  const timeZone = job.location.timezone
  const occurredAt = event.occurredAt ?? event.at
  const description = describeJobEvent(event, { user, timeZone })
  // The actor of an automatic approval is the vendor user who sent the quote.
  const isByOtherUser =
    event.actorId !== null &&
    event.actorId !== user.id &&
    event.kind !== "quote_auto_approved"
  const needsActorName = isByOtherUser && !description.includes(event.actorName)
  const caption = joinDetails([
    !hasTimeColumn && formatDateTime(occurredAt, timeZone),
    needsActorName && formatActorName(event, user),
  ])

  return (
    <View accessible style={styles.event}>
      {hasTimeColumn && (
        <AppText variant="caption" color="secondary" style={styles.time}>
          {formatTimestamp(occurredAt, timeZone)}
        </AppText>
      )}
      <View style={styles.rail}>
        <View style={[styles.dot, isFirst && styles.newestDot]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="labelMedium">
          {joinDetails([
            description,
            event.amount && formatMoney(event.amount, job.currency),
          ])}
        </AppText>
        {event.note ? (
          <AppText variant="bodySmall">{event.note}</AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}
