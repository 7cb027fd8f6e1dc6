import type { NoteSubject } from "services/api/coordinatorNotes"
import AddSuggestedVendorScreen from "./AddSuggestedVendorScreen/AddSuggestedVendorScreen"
import ArchiveVendorScreen from "./ArchiveVendorScreen/ArchiveVendorScreen"
import AssignVendorScreen from "./AssignVendorScreen/AssignVendorScreen"
import CoordinatorNotesScreen from "./CoordinatorNotesScreen/CoordinatorNotesScreen"
import CoordinatorsScreen from "./CoordinatorsScreen/CoordinatorsScreen"
import DispatchRulesScreen from "./DispatchRulesScreen/DispatchRulesScreen"
import EditVendorScreen from "./EditVendorScreen/EditVendorScreen"
import JobSearchScreen from "./JobSearchScreen/JobSearchScreen"
import NewVendorScreen from "./NewVendorScreen/NewVendorScreen"
import RatesFormScreen from "./RatesFormScreen/RatesFormScreen"
import OrganisationDetailScreen from "./OrganisationDetailScreen/OrganisationDetailScreen"
import TaxRatesScreen from "./TaxRatesScreen/TaxRatesScreen"
import VendorDetailScreen from "./VendorDetailScreen/VendorDetailScreen"
import VendorImportScreen from "./VendorImportScreen/VendorImportScreen"
import VendorSuggestionScreen from "./VendorSuggestionScreen/VendorSuggestionScreen"
import VendorSuggestionsScreen from "./VendorSuggestionsScreen/VendorSuggestionsScreen"
import VendorUsersScreen from "./VendorUsersScreen/VendorUsersScreen"

export type CoordinatorParamList = {
  AddSuggestedVendor: { suggestionId: string }
  ArchiveVendor: { vendorId: string }
  AssignVendor: { jobId: string }
  CoordinatorNotes: { subject: NoteSubject; subjectName: string }
  Coordinators: undefined
  DispatchRules: undefined
  EditVendor: { vendorId: string }
  JobSearch: undefined
  NewVendor: undefined
  RatesForm: { vendorId: string; rateCardIds?: string[] }
  OrganisationDetail: { orgId: string }
  TaxRates: { orgId: string }
  VendorDetail: { vendorId: string }
  VendorImport: undefined
  VendorSuggestion: { suggestionId: string }
  VendorSuggestions: undefined
  VendorUsers: { vendorId: string }
}

export const coordinatorScreens = {
  AddSuggestedVendor: AddSuggestedVendorScreen,
  ArchiveVendor: ArchiveVendorScreen,
  AssignVendor: AssignVendorScreen,
  CoordinatorNotes: CoordinatorNotesScreen,
  Coordinators: CoordinatorsScreen,
  DispatchRules: DispatchRulesScreen,
  EditVendor: EditVendorScreen,
  JobSearch: JobSearchScreen,
  NewVendor: NewVendorScreen,
  RatesForm: RatesFormScreen,
  OrganisationDetail: OrganisationDetailScreen,
  TaxRates: TaxRatesScreen,
  VendorDetail: VendorDetailScreen,
  VendorImport: VendorImportScreen,
  VendorSuggestion: VendorSuggestionScreen,
  VendorSuggestions: VendorSuggestionsScreen,
  VendorUsers: VendorUsersScreen,
}
