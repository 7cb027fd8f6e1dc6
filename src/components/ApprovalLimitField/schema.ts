import { createOptionalDecimalSchema } from "utils/validation"

/** A blank field means that no quote is approved automatically. */
export const approvalLimitSchema = createOptionalDecimalSchema().transform(
  (limit) => limit ?? "0.00"
)
