import CardsScreen from "./CardsScreen/CardsScreen"
import ReceiptScreen from "./ReceiptScreen/ReceiptScreen"

export type PaymentsParamList = {
  Cards: undefined
  Receipt: { invoiceId: string }
}

export const paymentsScreens = {
  Cards: CardsScreen,
  Receipt: ReceiptScreen,
}
