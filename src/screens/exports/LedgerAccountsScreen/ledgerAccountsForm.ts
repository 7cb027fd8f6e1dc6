import type { CategoryGroup } from "services/api/categories"
import type { Schemas } from "services/api/types"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

type AccountKey = keyof Schemas["LedgerAccounts"]

export const ACCOUNT_KEYS_BY_GROUP: Record<CategoryGroup, AccountKey> = {
  refrigeration: "refrigeration",
  cooking: "cooking",
  kitchen_equipment: "kitchenEquipment",
  beverage: "beverage",
  plumbing: "plumbing",
  hvac: "hvac",
  electrical: "electrical",
  hoods_and_grease: "hoodsAndGrease",
  fire_and_security: "fireAndSecurity",
  cleaning: "cleaning",
  building: "building",
  exterior: "exterior",
  pest_and_waste: "pestAndWaste",
  technology: "technology",
  other: "other",
}

export const GROUPS = Object.keys(ACCOUNT_KEYS_BY_GROUP) as CategoryGroup[]

export const ledgerAccountsSchema = z.record(
  createTextSchema({ min: 0, max: 100 })
)
