import { createTextSchema } from "utils/validation"

export const taxIdSchema = createTextSchema({ min: 0, max: 40 })
