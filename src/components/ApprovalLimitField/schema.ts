import { createOptionalDecimalSchema } from "utils/validation"

/** A blank field means that no quote is approved automatically. */
export const approvalLimitSchema = createOptionalDecimalSchema({
  max: 999_999.99,
}).transform((limit) => limit ?? "0.00")
