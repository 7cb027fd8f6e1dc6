import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatShortMoney } from "./numberFormat"
import { joinDetails } from "./text"

type AccessGrant = Schemas["AccessGrant"]
type RoleAndLevel = Pick<AccessGrant, "role" | "accessLevel">

/** A role and access level under the one name that users see. */
type Position =
  NonNullable<AccessGrant["accessLevel"]> | "staff" | "coordinator"

export function getPosition({ role, accessLevel }: RoleAndLevel): Position {
  return accessLevel ?? (role === "coordinator" ? role : "staff")
}

export function formatPosition(grant: RoleAndLevel): string {
  return i18n.t(`account:positions.${getPosition(grant)}`)
}

/** "Manager · Up to $1,500" */
export function formatPositionWithLimit(
  grant: AccessGrant,
  currency: string | null
): string {
  return joinDetails([
    formatPosition(grant),
    grant.spendingLimit &&
      currency &&
      i18n.t("account:access.upTo", {
        amount: formatShortMoney(grant.spendingLimit, currency),
      }),
  ])
}

/** "All locations" for null, or "Astoria, Hoboken and 3 more". */
export function formatLocationNames(
  locationIds: string[] | null,
  locations: Schemas["Location"][],
  maxNameCount = 2
): string {
  if (!locationIds) return i18n.t("restaurant:allLocations")
  const ids = new Set(locationIds)
  const allNames = locations
    .filter(({ id }) => ids.has(id))
    .map(({ name }) => name)
  const names = allNames.slice(0, maxNameCount).join(", ")
  const total = allNames.length - maxNameCount
  return total > 0
    ? i18n.t("account:access.namesAndMore", { names, total })
    : names
}
