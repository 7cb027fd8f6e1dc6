import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatDateTime } from "./dateFormat"

type JobEvent = Schemas["JobEvent"]

type ViewerContext = { userId: string; timeZone: string }

/** Describes `event` from the viewpoint of `userId`: "You approved the quote". */
export function describeJobEvent(
  event: JobEvent,
  { userId, timeZone }: ViewerContext
): string {
  if (event.kind === "urgency_changed" && event.urgency) {
    return i18n.t(`job:urgencyEvents.${event.urgency}`)
  }
  const text = i18n.t(`job:events.${event.kind}`, {
    actor: event.actorName,
    vendor: event.vendorName,
    time: event.visitStart && formatDateTime(event.visitStart, timeZone),
  })
  // Only the texts that name their actor have a second-person form.
  return event.actorId === userId
    ? i18n.t(`job:ownEvents.${event.kind}`, { defaultValue: "" }) || text
    : text
}
