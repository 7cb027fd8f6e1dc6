import type { Schemas } from "services/api/types"
import type { CurrentUser } from "services/session/Session"
import type { RootParamList, TabParamList } from "./types"

type RouteName = keyof RootParamList | keyof TabParamList

/** A listed screen or tab is unregistered, and so closed, once its permission is lost. */
const PERMISSIONS_BY_ROUTE: Partial<Record<RouteName, Schemas["Permission"]>> =
  {
    Accruals: "view_spending",
    AddSuggestedVendor: "manage_vendors",
    Availability: "set_availability",
    BusinessDetails: "submit_invoices",
    Cards: "manage_cards",
    ChangeLog: "manage_organisation",
    CoordinatorNotes: "dispatch_jobs",
    Coordinators: "manage_all_members",
    DispatchRules: "dispatch_jobs",
    EmergencyLimit: "manage_organisation",
    EquipmentImport: "manage_equipment",
    ExternalService: "manage_maintenance",
    Invite: "manage_members",
    InvoiceApproval: "approve_invoices",
    InvoiceExport: "export_invoices",
    Invoices: "submit_invoices",
    KitchenProfile: "manage_maintenance",
    LedgerAccounts: "manage_ledger_accounts",
    LocationDetail: "edit_locations",
    LocationForm: "edit_locations",
    LocationImport: "manage_locations",
    LocationOverview: "manage_organisation",
    Locations: "edit_locations",
    MaintenanceRules: "tailor_maintenance",
    Member: "manage_members",
    MyVendor: "manage_organisation",
    MyVendors: "manage_organisation",
    Organisation: "manage_organisation",
    Payments: "view_spending",
    PlanRequests: "tailor_maintenance",
    Receipt: "view_spending",
    RequestPlan: "decide_recommendations",
    SuggestVendor: "manage_organisation",
    TaxRates: "manage_restaurants",
    Team: "manage_members",
    UnverifiedUsers: "verify_emails",
    VendorRates: "submit_invoices",
    VendorSuggestion: "manage_vendors",
    VendorSuggestions: "manage_vendors",
    VendorTeam: "manage_vendor_team",
  }

export function canOpenRoute(user: CurrentUser, routeName: string): boolean {
  const permission = PERMISSIONS_BY_ROUTE[routeName as RouteName]
  return permission === undefined || user.permissions.includes(permission)
}
