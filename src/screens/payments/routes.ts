import CardsScreen from "./CardsScreen/CardsScreen"
import InvoiceApprovalScreen from "./InvoiceApprovalScreen/InvoiceApprovalScreen"
import ReceiptScreen from "./ReceiptScreen/ReceiptScreen"

export type PaymentsParamList = {
  Cards: undefined
  InvoiceApproval: { locationId?: string } | undefined
  Receipt: { invoiceId: string }
}

export const paymentsScreens = {
  Cards: CardsScreen,
  InvoiceApproval: InvoiceApprovalScreen,
  Receipt: ReceiptScreen,
}
