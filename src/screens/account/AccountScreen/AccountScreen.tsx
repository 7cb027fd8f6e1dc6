import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Column from "components/Column/Column"
import LegalLinks from "components/LegalLinks/LegalLinks"
import ListRow from "components/ListRow/ListRow"
import Logo from "components/Logo/Logo"
import NotificationBell from "components/NotificationBell/NotificationBell"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import TabHeader from "components/TabHeader/TabHeader"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { useExternalLinks } from "hooks/useExternalLinks"
import Bell from "lucide-react-native/icons/bell"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import Mail from "lucide-react-native/icons/mail"
import Phone from "lucide-react-native/icons/phone"
import UserRoundX from "lucide-react-native/icons/user-round-x"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { getUnverifiedEmail } from "services/session/getUnverifiedEmail"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatPosition } from "utils/positions"
import { joinDetails } from "utils/text"
import { version } from "../../../../package.json"
import LanguageRow from "./components/LanguageRow/LanguageRow"
import RoleSection from "./components/RoleSection/RoleSection"
import SettingRow from "./components/SettingRow/SettingRow"
import SignOutRow from "./components/SignOutRow/SignOutRow"
import styles from "./styles"

export default function AccountScreen() {
  const { t } = useTranslation("account")
  const { navigate } = useRootNavigation()
  const { callPhone } = useExternalLinks()
  const user = useCurrentUser()
  const unverifiedEmail = getUnverifiedEmail(user)

  return (
    <Screen
      header={<TabHeader title={t("title")} trailing={<NotificationBell />} />}
    >
      <ListRow
        leading={<Avatar size="large" name={user.name} />}
        title={user.name}
        status={joinDetails([formatPosition(user), user.companyName])}
        subtitle={user.email}
        hasDivider={false}
        onPress={() => navigate("Profile")}
      />
      <UnsentReportsNotice />
      <RoleSection />
      <Section title={t("sections.settings")}>
        <SettingRow
          icon={Bell}
          title={t("links.notifications")}
          onPress={() => navigate("NotificationSettings")}
        />
        <LanguageRow />
        <SettingRow
          icon={Mail}
          title={t(
            unverifiedEmail ? "email.confirmTitle" : "email.changeTitle"
          )}
          subtitle={user.pendingEmail ?? undefined}
          onPress={() => navigate("EmailAddress")}
        />
        <SettingRow
          icon={LockKeyhole}
          title={t("password.title")}
          onPress={() => navigate("Password")}
        />
        {user.role !== "coordinator" && user.supportPhone !== "" && (
          <SettingRow
            icon={Phone}
            title={t("links.support")}
            subtitle={user.supportPhone}
            onPress={() => callPhone(user.supportPhone)}
          />
        )}
        <SignOutRow />
        <SettingRow
          isDestructive
          icon={UserRoundX}
          title={t("deletion.title")}
          onPress={() => navigate("AccountDeletion")}
        />
      </Section>
      <Column gap="xs" style={styles.about}>
        <LegalLinks />
        <Logo />
        <AppText variant="caption" color="secondary">
          {t("version", { version })}
        </AppText>
      </Column>
    </Screen>
  )
}
