import type { Schemas } from "./types"

export type KitchenAnswers = Schemas["KitchenAnswers"]
export type MaintenanceRule = Schemas["MaintenanceRule"]
