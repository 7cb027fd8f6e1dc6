import AvailabilityScreen from "./AvailabilityScreen/AvailabilityScreen"
import FinishVisitScreen from "./FinishVisitScreen/FinishVisitScreen"
import InvoiceEditorScreen from "./InvoiceEditorScreen/InvoiceEditorScreen"
import OfferSlotsScreen from "./OfferSlotsScreen/OfferSlotsScreen"
import QuoteEditorScreen from "./QuoteEditorScreen/QuoteEditorScreen"
import VendorRatesScreen from "./VendorRatesScreen/VendorRatesScreen"
import VisitTimeScreen from "./VisitTimeScreen/VisitTimeScreen"

export type VendorParamList = {
  QuoteEditor: { jobId: string }
  InvoiceEditor: { jobId: string }
  OfferSlots: { jobId: string }
  FinishVisit: { jobId: string }
  VisitTime: { jobId: string; appointmentId: string }
  VendorRates: undefined
  Availability: undefined
}

export const vendorScreens = {
  QuoteEditor: QuoteEditorScreen,
  InvoiceEditor: InvoiceEditorScreen,
  OfferSlots: OfferSlotsScreen,
  FinishVisit: FinishVisitScreen,
  VisitTime: VisitTimeScreen,
  VendorRates: VendorRatesScreen,
  Availability: AvailabilityScreen,
}
