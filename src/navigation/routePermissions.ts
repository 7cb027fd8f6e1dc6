import type { Schemas } from "services/api/types"
import type { CurrentUser } from "services/session/Session"
import type { RootParamList, TabParamList } from "./types"

type RouteName = keyof RootParamList | keyof TabParamList

/** A listed screen or tab is unregistered, and so closed, once its permission is lost. */
const PERMISSIONS_BY_ROUTE: Partial<Record<RouteName, Schemas["Permission"]>> =
  {
    Cards: "manage_cards",
    ChangeLog: "manage_organisation",
    Coordinators: "manage_all_members",
    EmergencyLimit: "manage_organisation",
    EquipmentImport: "manage_equipment",
    ExternalService: "manage_maintenance",
    Invite: "manage_members",
    KitchenProfile: "manage_maintenance",
    LocationDetail: "edit_locations",
    LocationForm: "edit_locations",
    LocationImport: "manage_locations",
    LocationOverview: "manage_organisation",
    Locations: "edit_locations",
    MaintenanceRules: "tailor_maintenance",
    Member: "manage_members",
    Organisation: "manage_organisation",
    Payments: "view_spending",
    Receipt: "view_spending",
    TaxRates: "manage_restaurants",
    Team: "manage_members",
    UnverifiedUsers: "verify_emails",
  }

export function canOpenRoute(user: CurrentUser, routeName: string): boolean {
  const permission = PERMISSIONS_BY_ROUTE[routeName as RouteName]
  return permission === undefined || user.permissions.includes(permission)
}
