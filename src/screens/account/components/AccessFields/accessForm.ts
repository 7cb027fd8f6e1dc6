import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import { formatDecimalInput } from "utils/decimalInput"
import { createOptionalDecimalSchema } from "utils/validation"
import { z } from "zod/v3"

export const RESTAURANT_POSITIONS = [
  "owner",
  "manager",
  "bookkeeper",
  "staff",
] as const

export type RestaurantPosition = (typeof RESTAURANT_POSITIONS)[number]

/** Stands for null in the form, so that clearing the selection never widens access. */
export const ALL_LOCATIONS = "all"

const locationIdsSchema = z
  .array(z.string())
  .refine(
    (ids) => ids.length > 0,
    () => ({ message: i18n.t("account:access.locationsRequired") })
  )
  .transform((ids) => (ids.includes(ALL_LOCATIONS) ? null : ids))

/** A field that the position hides is not validated, and converts to null. */
export const accessSchema = z.discriminatedUnion("position", [
  z.object({
    position: z.literal("owner"),
    locationIds: z.array(z.string()).transform(() => null),
    spendingLimit: z.string().transform(() => null),
  }),
  z.object({
    position: z.literal("manager"),
    locationIds: locationIdsSchema,
    spendingLimit: createOptionalDecimalSchema(),
  }),
  z.object({
    position: z.enum(["bookkeeper", "staff"]),
    locationIds: locationIdsSchema,
    spendingLimit: z.string().transform(() => null),
  }),
])

export type AccessValues = z.input<typeof accessSchema>

export type Access = Pick<
  Schemas["AccessGrant"],
  "locationIds" | "spendingLimit"
> & { position: RestaurantPosition }

export function getAccessValues(access: Access): AccessValues {
  return {
    position: access.position,
    locationIds: access.locationIds ?? [ALL_LOCATIONS],
    spendingLimit: formatDecimalInput(access.spendingLimit),
  }
}

export function getRoleAndLevel(
  position: RestaurantPosition
): Pick<Schemas["AccessGrant"], "role" | "accessLevel"> {
  return position === "staff"
    ? { role: "requester", accessLevel: null }
    : { role: "approver", accessLevel: position }
}
