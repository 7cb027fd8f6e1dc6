import AvailabilityScreen from "./AvailabilityScreen/AvailabilityScreen"
import BusinessDetailsScreen from "./BusinessDetailsScreen/BusinessDetailsScreen"
import FinishVisitScreen from "./FinishVisitScreen/FinishVisitScreen"
import InvoiceEditorScreen from "./InvoiceEditorScreen/InvoiceEditorScreen"
import OfferSlotsScreen from "./OfferSlotsScreen/OfferSlotsScreen"
import QuoteEditorScreen from "./QuoteEditorScreen/QuoteEditorScreen"
import UnsentReportsScreen from "./UnsentReportsScreen/UnsentReportsScreen"
import VendorRatesScreen from "./VendorRatesScreen/VendorRatesScreen"
import VisitTimeScreen from "./VisitTimeScreen/VisitTimeScreen"

export type VendorParamList = {
  QuoteEditor: { jobId: string }
  InvoiceEditor: { jobId: string }
  OfferSlots: { jobId: string }
  FinishVisit: { jobId: string }
  UnsentReports: undefined
  VisitTime: { jobId: string; appointmentId: string }
  VendorRates: undefined
  Availability: undefined
  BusinessDetails: undefined
}

export const vendorScreens = {
  QuoteEditor: QuoteEditorScreen,
  InvoiceEditor: InvoiceEditorScreen,
  OfferSlots: OfferSlotsScreen,
  FinishVisit: FinishVisitScreen,
  UnsentReports: UnsentReportsScreen,
  VisitTime: VisitTimeScreen,
  VendorRates: VendorRatesScreen,
  Availability: AvailabilityScreen,
  BusinessDetails: BusinessDetailsScreen,
}
