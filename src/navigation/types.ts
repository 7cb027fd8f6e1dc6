import type { NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"
import type { AccountParamList } from "screens/account/routes"
import type { AuthParamList } from "screens/auth/routes"
import type { CoordinatorParamList } from "screens/coordinator/routes"
import type { EquipmentParamList } from "screens/equipment/routes"
import type { ExportsParamList } from "screens/exports/routes"
import type { JobParamList } from "screens/job/routes"
import type { MaintenanceParamList } from "screens/maintenance/routes"
import type { MyVendorsParamList } from "screens/myVendors/routes"
import type { NotificationsParamList } from "screens/notifications/routes"
import type { PaymentsParamList } from "screens/payments/routes"
import type { RequestParamList } from "screens/request/routes"
import type { RestaurantParamList } from "screens/restaurant/routes"
import type { VendorParamList } from "screens/vendor/routes"

export type TabParamList = {
  Home: undefined
  Jobs: { locationId: string | null } | undefined
  Maintenance: { segment: "recommended" | "plans" | "equipment" } | undefined
  Payments: { segment: "toPay" | "receipts" | "spending" } | undefined
  Inbox: undefined
  Schedule: undefined
  Today: undefined
  VendorJobs: undefined
  Invoices: undefined
  Queue: undefined
  Vendors: undefined
  Organisations: undefined
  Account: undefined
}

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
} & AuthParamList &
  AccountParamList &
  CoordinatorParamList &
  EquipmentParamList &
  ExportsParamList &
  JobParamList &
  MaintenanceParamList &
  MyVendorsParamList &
  NotificationsParamList &
  PaymentsParamList &
  RequestParamList &
  RestaurantParamList &
  VendorParamList

export type RootNavigation = NativeStackNavigationProp<RootParamList>

export type ScreenProps<RouteName extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, RouteName>
