import AppText from "components/AppText/AppText"
import Header from "components/Header/Header"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Mail from "lucide-react-native/icons/mail"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "services/api/useApiQuery"
import PreferenceTable from "./components/PreferenceTable/PreferenceTable"
import PushPermission from "./components/PushPermission/PushPermission"

export default function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications")
  const settings = useApiQuery("/me/notification-settings")

  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <QueryView query={settings}>
        {({ preferences, dispatchEmail }) => (
          <>
            <AppText color="secondary">{t("settings.introduction")}</AppText>
            {dispatchEmail !== null && (
              <Notice
                icon={Mail}
                message={t("settings.dispatchEmail", { email: dispatchEmail })}
              />
            )}
            <PreferenceTable preferences={preferences} />
            <PushPermission />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
