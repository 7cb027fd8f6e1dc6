import type { components, operations, paths } from "./schema"

export type Schemas = components["schemas"]

export type ApiPath = keyof paths

/** The query parameters of an operation, such as `QueryParams<"listJobs">`. */
export type QueryParams<OperationId extends keyof operations> = NonNullable<
  operations[OperationId]["parameters"]["query"]
>
