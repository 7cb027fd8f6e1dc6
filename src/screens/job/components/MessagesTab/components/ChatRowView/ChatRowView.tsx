import AppText from "components/AppText/AppText"
import { View } from "react-native"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDay, formatTime } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { describeJobEvent } from "utils/jobEvents"
import { joinDetails } from "utils/text"
import type { ChatRow } from "../../chatRows"
import Bubble from "../Bubble/Bubble"
import QueuedBubble from "../QueuedBubble/QueuedBubble"
import styles from "./styles"

type Props = {
  row: ChatRow
  previousRow: ChatRow | undefined
  timeZone: string
  vendor: JobDetail["vendor"]
}

export default function ChatRowView({
  row,
  previousRow,
  timeZone,
  vendor,
}: Props) {
  const user = useCurrentUser()
  const date = getZonedDate(row.at, timeZone)
  const startsDay =
    !previousRow || date > getZonedDate(previousRow.at, timeZone)

  function renderContent() {
    if (row.type === "event") {
      return (
        <View style={[styles.event, row.isLatest && styles.latestEvent]}>
          <AppText
            variant="captionStrong"
            color={row.isLatest ? "primary" : "secondary"}
            align="center"
          >
            {describeJobEvent(row.event, { user, timeZone })}
          </AppText>
        </View>
      )
    }
    if (row.type === "queued")
      return (
        <QueuedBubble key={row.key} message={row.message} vendor={vendor} />
      )

    const { authorId, authorName, authorCompany, text, photo } = row.message
    const isOwn = authorId === user.id
    const continuesAuthor =
      !startsDay &&
      previousRow?.type === "sent" &&
      previousRow.message.authorId === authorId
    return (
      <Bubble
        isOwn={isOwn}
        author={
          isOwn || continuesAuthor
            ? undefined
            : joinDetails([authorName, authorCompany])
        }
        text={text}
        photo={photo}
      >
        <AppText variant="caption" color="secondary">
          {formatTime(row.at, timeZone)}
        </AppText>
      </Bubble>
    )
  }

  return (
    <View style={styles.row}>
      {startsDay && (
        <AppText
          role="heading"
          variant="caption"
          color="secondary"
          align="center"
          style={styles.day}
        >
          {formatDay(date, timeZone)}
        </AppText>
      )}
      {renderContent()}
    </View>
  )
}
