import { createDecimalSchema } from "utils/validation"

export const intervalSchema = createDecimalSchema({
  maxDecimals: 0,
  min: 7,
  max: 365,
}).transform(Number)
