import type { ProgramLayout } from "services/api/exports"
import type { DateRange } from "utils/dates"
import AccrualsScreen from "./AccrualsScreen/AccrualsScreen"
import InvoiceExportScreen from "./InvoiceExportScreen/InvoiceExportScreen"
import LedgerAccountsScreen from "./LedgerAccountsScreen/LedgerAccountsScreen"

export type ExportsParamList = {
  Accruals: { date: string; locationId?: string } | undefined
  InvoiceExport: { range: DateRange; locationId?: string } | undefined
  LedgerAccounts: { layout: ProgramLayout; defaultAccount: string }
}

export const exportsScreens = {
  Accruals: AccrualsScreen,
  InvoiceExport: InvoiceExportScreen,
  LedgerAccounts: LedgerAccountsScreen,
}
