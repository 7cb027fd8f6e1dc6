import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatDate, formatDateTime, formatTime } from "./dateFormat"

type JobEvent = Schemas["JobEvent"]

type Viewer = { id: string; role: Schemas["Role"] }

type ViewerContext = { user: Viewer; timeZone: string }

/** "Sam Reyes", or "Sam Reyes at Pilotlight" for a coordinator, unless `user` is one too. */
export function formatActorName(event: JobEvent, user: Viewer): string {
  return event.actorRole === "coordinator" && user.role !== "coordinator"
    ? i18n.t("job:timeline.coordinator", { name: event.actorName })
    : event.actorName
}

/** Describes `event` if it is about a technician, an estimate or parts. */
function describeFieldEvent(
  event: JobEvent,
  { user, timeZone }: ViewerContext
): string | undefined {
  const { kind, technicianName: name, visitStart, partsExpectedOn } = event
  const subject = event.technicianId === user.id ? "own" : "other"

  if (kind === "technician_assigned" && name) {
    const isSelfAssigned = subject === "own" && event.actorId === user.id
    return i18n.t(
      `arrival:events.assigned.${isSelfAssigned ? "self" : subject}`,
      { name }
    )
  }
  if (kind === "technician_removed" && name) {
    return i18n.t(`arrival:events.removed.${subject}`, { name })
  }
  if (kind === "arrival_estimate_sent" && name && visitStart) {
    const time = formatTime(visitStart, timeZone)
    return i18n.t(`arrival:events.estimate.${subject}`, { name, time })
  }
  if (kind === "return_visit_needed" && partsExpectedOn) {
    const date = formatDate(partsExpectedOn, "monthDay")
    return i18n.t("arrival:events.parts", { date })
  }
  return undefined
}

/** Describes `event` from the viewpoint of `user`: "You approved the quote". */
export function describeJobEvent(
  event: JobEvent,
  { user, timeZone }: ViewerContext
): string {
  if (event.kind === "urgency_changed" && event.urgency) {
    return i18n.t(`job:urgencyEvents.${event.urgency}`)
  }
  if (event.isRepairQuote) return i18n.t("quotes:repair.sent")
  if (event.advanceApproverName) {
    return i18n.t("job:timeline.advanceApproval", {
      name: event.advanceApproverName,
    })
  }
  if (event.dispatchReason) {
    const viewer = user.role === "coordinator" ? "coordinator" : "restaurant"
    return i18n.t(`job:dispatchEvents.${viewer}.${event.dispatchReason}`, {
      vendor: event.vendorName,
    })
  }
  const fieldText = describeFieldEvent(event, { user, timeZone })
  if (fieldText) return fieldText

  // A vendor only gets the events of its own assignment.
  const vendorText =
    user.role === "vendor" &&
    i18n.t(`job:vendorEvents.${event.kind}`, { defaultValue: "" })
  if (vendorText) return vendorText

  const text = i18n.t(`job:events.${event.kind}`, {
    actor: formatActorName(event, user),
    vendor: event.vendorName,
    time: event.visitStart && formatDateTime(event.visitStart, timeZone),
  })
  // Only the texts that name their actor have a second-person form.
  return event.actorId === user.id
    ? i18n.t(`job:ownEvents.${event.kind}`, { defaultValue: "" }) || text
    : text
}
