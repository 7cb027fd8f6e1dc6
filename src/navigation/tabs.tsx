import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs"
import type { LucideIcon } from "lucide-react-native"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import CircleUserRound from "lucide-react-native/icons/circle-user-round"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import CreditCard from "lucide-react-native/icons/credit-card"
import House from "lucide-react-native/icons/house"
import Inbox from "lucide-react-native/icons/inbox"
import ListChecks from "lucide-react-native/icons/list-checks"
import Store from "lucide-react-native/icons/store"
import Truck from "lucide-react-native/icons/truck"
import Wallet from "lucide-react-native/icons/wallet"
import type { ComponentType } from "react"
import AccountScreen from "screens/account/AccountScreen/AccountScreen"
import QueueScreen from "screens/coordinator/QueueScreen/QueueScreen"
import OrganisationsScreen from "screens/coordinator/OrganisationsScreen/OrganisationsScreen"
import VendorsScreen from "screens/coordinator/VendorsScreen/VendorsScreen"
import MaintenanceScreen from "screens/maintenance/MaintenanceScreen/MaintenanceScreen"
import PaymentsScreen from "screens/payments/PaymentsScreen/PaymentsScreen"
import HomeScreen from "screens/restaurant/HomeScreen/HomeScreen"
import JobsScreen from "screens/restaurant/JobsScreen/JobsScreen"
import InboxScreen from "screens/vendor/InboxScreen/InboxScreen"
import InvoicesScreen from "screens/vendor/InvoicesScreen/InvoicesScreen"
import ScheduleScreen from "screens/vendor/ScheduleScreen/ScheduleScreen"
import TodayScreen from "screens/vendor/TodayScreen/TodayScreen"
import VendorJobsScreen from "screens/vendor/VendorJobsScreen/VendorJobsScreen"
import type { Schemas } from "services/api/types"
import type { CurrentUser } from "services/session/Session"
import { isTechnician } from "utils/isTechnician"
import { canOpenRoute } from "./routePermissions"
import type { TabParamList } from "./types"

export type TabName = keyof TabParamList

type TabDefinition = {
  component: ComponentType
  renderIcon: BottomTabNavigationOptions["tabBarIcon"]
}

function defineTab(component: ComponentType, Icon: LucideIcon): TabDefinition {
  return {
    component,
    renderIcon: ({ color, size }) => <Icon color={color} size={size} />,
  }
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: defineTab(HomeScreen, House),
  Jobs: defineTab(JobsScreen, ClipboardList),
  Maintenance: defineTab(MaintenanceScreen, CalendarCheck),
  Payments: defineTab(PaymentsScreen, CreditCard),
  Inbox: defineTab(InboxScreen, Inbox),
  Schedule: defineTab(ScheduleScreen, CalendarDays),
  Today: defineTab(TodayScreen, CalendarDays),
  VendorJobs: defineTab(VendorJobsScreen, ClipboardList),
  Invoices: defineTab(InvoicesScreen, Wallet),
  Queue: defineTab(QueueScreen, ListChecks),
  Vendors: defineTab(VendorsScreen, Truck),
  Organisations: defineTab(OrganisationsScreen, Store),
  Account: defineTab(AccountScreen, CircleUserRound),
}

const RESTAURANT_TAB_NAMES: TabName[] = [
  "Home",
  "Jobs",
  "Maintenance",
  "Payments",
  "Account",
]

const TECHNICIAN_TAB_NAMES: TabName[] = ["Today", "VendorJobs", "Account"]

const TAB_NAMES_BY_ROLE: Record<Schemas["Role"], TabName[]> = {
  approver: RESTAURANT_TAB_NAMES,
  requester: RESTAURANT_TAB_NAMES,
  vendor: ["Inbox", "Schedule", "VendorJobs", "Invoices", "Account"],
  coordinator: ["Queue", "Vendors", "Organisations", "Account"],
}

export function listTabNames(user: CurrentUser): TabName[] {
  if (isTechnician(user)) return TECHNICIAN_TAB_NAMES
  return TAB_NAMES_BY_ROLE[user.role].filter((name) => canOpenRoute(user, name))
}
