import type { Schemas } from "services/api/types"

/** The fields that the reports of all imports share. */
export type ImportReport = Omit<
  Schemas["VendorImportReport"],
  "invitableVendorIds"
>
