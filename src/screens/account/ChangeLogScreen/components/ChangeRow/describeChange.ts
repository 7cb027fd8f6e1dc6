import i18n from "locales/i18n"
import type { Location } from "services/api/locations"
import type { Schemas } from "services/api/types"
import { formatCardName } from "utils/cardFormat"
import { formatShortMoney } from "utils/numberFormat"
import {
  formatLocationNames,
  formatPositionWithLimit,
  getPosition,
} from "utils/positions"
import { joinDetails } from "utils/text"

const MAX_NAME_COUNT = 10

type AccessGrant = Schemas["AccessGrant"]
type Context = { locations: Location[]; currency: string }

/** Returns "" if nothing changed. */
function formatDifference(from: string, to: string): string {
  return from === to ? "" : i18n.t("account:changeLog.difference", { from, to })
}

function describeLimits(
  oldLimit: string | null,
  newLimit: string | null,
  { currency }: Context,
  nullText: string = i18n.t("account:access.noLimit")
): string {
  const formatLimit = (limit: string | null) =>
    limit
      ? i18n.t("account:access.upTo", {
          amount: formatShortMoney(limit, currency),
        })
      : nullText
  return formatDifference(formatLimit(oldLimit), formatLimit(newLimit))
}

function describePositions(
  oldAccess: AccessGrant,
  newAccess: AccessGrant,
  context: Context
): string {
  return getPosition(oldAccess) === getPosition(newAccess)
    ? describeLimits(oldAccess.spendingLimit, newAccess.spendingLimit, context)
    : formatDifference(
        formatPositionWithLimit(oldAccess, context.currency),
        formatPositionWithLimit(newAccess, context.currency)
      )
}

function describeLocations(
  oldIds: string[] | null,
  newIds: string[] | null,
  { locations }: Context
): string[] {
  const formatNames = (ids: string[] | null) =>
    formatLocationNames(ids, locations, MAX_NAME_COUNT)
  if (!oldIds || !newIds) {
    return [formatDifference(formatNames(oldIds), formatNames(newIds))]
  }
  const added = formatNames(newIds.filter((id) => !oldIds.includes(id)))
  const removed = formatNames(oldIds.filter((id) => !newIds.includes(id)))
  return [
    added && i18n.t("account:changeLog.locationsAdded", { names: added }),
    removed && i18n.t("account:changeLog.locationsRemoved", { names: removed }),
  ]
}

function describeAccess(
  access: AccessGrant,
  { locations, currency }: Context
): string {
  return joinDetails([
    formatPositionWithLimit(access, currency),
    locations.length > 1 &&
      formatLocationNames(access.locationIds, locations, MAX_NAME_COUNT),
  ])
}

/** Returns one line for each value that `entry` changed. */
export function describeChange(
  entry: Schemas["ChangeLogEntry"],
  context: Context
): string[] {
  const { card, oldAccess, newAccess, oldLimit, newLimit } = entry
  if (card) return [formatCardName(card)]
  if (entry.kind === "emergency_limit_changed") {
    const nullText = i18n.t("account:emergencyLimit.off")
    return [describeLimits(oldLimit, newLimit, context, nullText)]
  }
  if (oldAccess && newAccess) {
    return [
      describePositions(oldAccess, newAccess, context),
      ...describeLocations(
        oldAccess.locationIds,
        newAccess.locationIds,
        context
      ),
    ].filter(Boolean)
  }
  const access = newAccess ?? oldAccess
  return [
    access
      ? describeAccess(access, context)
      : describeLimits(oldLimit, newLimit, context),
  ]
}
