import i18n from "locales/i18n"
import { z } from "zod/v3"

export const categoryIdsSchema = z.array(z.string()).refine(
  (categoryIds) => categoryIds.length > 0,
  () => ({ message: i18n.t("coordinator:vendorForm.noCategories") })
)
