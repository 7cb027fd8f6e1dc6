import Section from "components/Section/Section"
import Banknote from "lucide-react-native/icons/banknote"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CreditCard from "lucide-react-native/icons/credit-card"
import MailWarning from "lucide-react-native/icons/mail-warning"
import MapPin from "lucide-react-native/icons/map-pin"
import Siren from "lucide-react-native/icons/siren"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import Star from "lucide-react-native/icons/star"
import Store from "lucide-react-native/icons/store"
import UsersRound from "lucide-react-native/icons/users-round"
import Zap from "lucide-react-native/icons/zap"
import { canOpenRoute } from "navigation/routePermissions"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import SettingRow from "../SettingRow/SettingRow"

const RESTAURANT_SECTION = {
  titleKey: "sections.organisation",
  links: [
    { route: "Team", icon: UsersRound, titleKey: "team.title" },
    { route: "Locations", icon: MapPin, titleKey: "links.locations" },
    { route: "MyVendors", icon: Star, titleKey: "myVendors:title" },
    { route: "Organisation", icon: Store, titleKey: "links.organisation" },
    { route: "EmergencyLimit", icon: Siren, titleKey: "emergencyLimit.title" },
    { route: "Cards", icon: CreditCard, titleKey: "links.cards" },
  ],
} as const

const SECTIONS_BY_ROLE = {
  approver: RESTAURANT_SECTION,
  requester: RESTAURANT_SECTION,
  vendor: {
    titleKey: "sections.company",
    links: [
      { route: "VendorTeam", icon: UsersRound, titleKey: "team.title" },
      {
        route: "Availability",
        icon: CalendarClock,
        titleKey: "vendor:availability.title",
      },
      { route: "VendorRates", icon: Banknote, titleKey: "links.rates" },
      {
        route: "BusinessDetails",
        icon: BriefcaseBusiness,
        titleKey: "receivables:business.title",
      },
    ],
  },
  coordinator: {
    titleKey: "sections.operations",
    links: [
      {
        route: "Coordinators",
        icon: UsersRound,
        titleKey: "links.coordinators",
      },
      {
        route: "UnverifiedUsers",
        icon: MailWarning,
        titleKey: "unverified.title",
      },
      { route: "DispatchRules", icon: Zap, titleKey: "dispatch:rules.title" },
      {
        route: "MaintenanceRules",
        icon: SlidersHorizontal,
        titleKey: "maintenance:rules.title",
      },
    ],
  },
} as const

/** Lists the settings of the user's company that they may open, if there are any. */
export default function RoleSection() {
  const { t } = useTranslation([
    "account",
    "dispatch",
    "maintenance",
    "myVendors",
    "receivables",
    "vendor",
  ])
  const { navigate } = useRootNavigation()
  const user = useCurrentUser()
  const section = SECTIONS_BY_ROLE[user.role]
  const links = section.links.filter(({ route }) => canOpenRoute(user, route))

  if (links.length === 0) return null
  return (
    <Section title={t(section.titleKey)}>
      {links.map(({ route, icon, titleKey }) => (
        <SettingRow
          key={route}
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigate(route)}
        />
      ))}
    </Section>
  )
}
