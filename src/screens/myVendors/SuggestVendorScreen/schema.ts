import i18n from "locales/i18n"
import type { CategoryGroup } from "services/api/categories"
import {
  createEmailSchema,
  createTextSchema,
  phoneSchema,
} from "utils/validation"
import { z } from "zod/v3"

export const suggestionSchema = z.object({
  name: createTextSchema({ max: 120 }),
  categoryGroups: z.array(z.custom<CategoryGroup>()).refine(
    (groups) => groups.length > 0,
    () => ({ message: i18n.t("myVendors:suggest.noGroups") })
  ),
  phone: phoneSchema,
  email: createEmailSchema({ isOptional: true }),
  note: createTextSchema({ min: 0, max: 1000 }),
})
