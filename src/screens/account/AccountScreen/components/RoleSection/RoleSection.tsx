import Section from "components/Section/Section"
import Banknote from "lucide-react-native/icons/banknote"
import CreditCard from "lucide-react-native/icons/credit-card"
import MailWarning from "lucide-react-native/icons/mail-warning"
import MapPin from "lucide-react-native/icons/map-pin"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import Store from "lucide-react-native/icons/store"
import UsersRound from "lucide-react-native/icons/users-round"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import SettingRow from "../SettingRow/SettingRow"

/** The settings rows that are specific to the user's role. */
export default function RoleSection() {
  const { t } = useTranslation(["account", "maintenance"])
  const { navigate } = useRootNavigation()
  const { role } = useCurrentUser()

  switch (role) {
    case "approver":
      return (
        <Section title={t("sections.organisation")}>
          <SettingRow
            icon={UsersRound}
            title={t("team.title")}
            onPress={() => navigate("Team")}
          />
          <SettingRow
            icon={MapPin}
            title={t("links.locations")}
            onPress={() => navigate("Locations")}
          />
          <SettingRow
            icon={Store}
            title={t("links.organisation")}
            onPress={() => navigate("Organisation")}
          />
          <SettingRow
            icon={CreditCard}
            title={t("links.cards")}
            onPress={() => navigate("Cards")}
          />
        </Section>
      )
    case "vendor":
      return (
        <Section title={t("sections.company")}>
          <SettingRow
            icon={Banknote}
            title={t("links.rates")}
            onPress={() => navigate("VendorRates")}
          />
        </Section>
      )
    case "coordinator":
      return (
        <Section title={t("sections.operations")}>
          <SettingRow
            icon={UsersRound}
            title={t("links.coordinators")}
            onPress={() => navigate("Coordinators")}
          />
          <SettingRow
            icon={MailWarning}
            title={t("unverified.title")}
            onPress={() => navigate("UnverifiedUsers")}
          />
          <SettingRow
            icon={SlidersHorizontal}
            title={t("maintenance:rules.title")}
            onPress={() => navigate("MaintenanceRules")}
          />
        </Section>
      )
    case "requester":
      return null
  }
}
