import type { QueryParams, Schemas } from "./types"

export type Spending = Schemas["Spending"]
export type MonthSpending = Schemas["MonthSpending"]
export type BreakdownRow = Schemas["BreakdownRow"]
export type SpendingDimension = Schemas["SpendingDimension"]
export type SpendingFilters = QueryParams<"getSpending">
