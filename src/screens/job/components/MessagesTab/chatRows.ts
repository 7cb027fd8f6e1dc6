import type { Message } from "services/api/messages"
import type { Schemas } from "services/api/types"
import type { QueuedMessage } from "services/outbox/types"

/** More events would scroll the last message out of view. The timeline lists all. */
const MAX_CONSECUTIVE_EVENT_COUNT = 4

export type ChatRow = { key: string; at: string } & (
  | { type: "event"; event: Schemas["JobEvent"]; isLatest: boolean }
  | { type: "sent"; message: Message }
  | { type: "queued"; message: QueuedMessage }
)

type ChatContent = {
  /** Newest first. */
  messages: readonly Message[]
  hasOlderMessages: boolean
  /** Newest first. */
  events: readonly Schemas["JobEvent"][]
  queuedMessages: readonly QueuedMessage[]
  userId: string
}

/** Returns a key that is the same for a queued message and its sent copy. */
function getMessageKey(authorId: string, clientId: string): string {
  return `${authorId}.${clientId}`
}

/** Returns the rows oldest first, followed by `queuedMessages`. */
export function buildChatRows({
  messages,
  hasOlderMessages,
  events,
  queuedMessages,
  userId,
}: ChatContent): ChatRow[] {
  const sentRows = messages.map<ChatRow>((message) => ({
    type: "sent",
    key: getMessageKey(message.authorId, message.clientId),
    at: message.sentAt,
    message,
  }))
  // Events older than the loaded messages are omitted until their page loads.
  const oldestRow = hasOlderMessages ? sentRows.at(-1) : undefined
  const eventRows = events
    .map<ChatRow>((event, index) => ({
      type: "event",
      key: event.id,
      at: event.at,
      event,
      isLatest: index === 0,
    }))
    .filter((row) => !oldestRow || compareByTime(row, oldestRow) >= 0)
  // After a lost response, a message is both sent and still queued.
  const sentKeys = new Set(sentRows.map((row) => row.key))
  const queuedRows = queuedMessages
    .map<ChatRow>((message) => ({
      type: "queued",
      key: getMessageKey(userId, message.clientId),
      at: message.queuedAt,
      message,
    }))
    .filter((row) => !sentKeys.has(row.key))

  const history = [...sentRows, ...eventRows].reverse().sort(compareByTime)
  return [...limitConsecutiveEvents(history), ...queuedRows]
}

/** Keeps the newest MAX_CONSECUTIVE_EVENT_COUNT of each run of events in `rows`. */
function limitConsecutiveEvents(rows: ChatRow[]): ChatRow[] {
  return rows.filter((_row, index) => {
    const eventCount = rows
      .slice(index, index + MAX_CONSECUTIVE_EVENT_COUNT + 1)
      .filter(({ type }) => type === "event").length
    return eventCount <= MAX_CONSECUTIVE_EVENT_COUNT
  })
}

function compareByTime(a: ChatRow, b: ChatRow): number {
  return Date.parse(a.at) - Date.parse(b.at)
}
