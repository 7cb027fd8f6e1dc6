import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"

export default function SuspendedView() {
  const { t } = useTranslation(["account", "request"])
  const { supportPhone } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const callAction = {
    label: t("links.support"),
    onPress: () => callPhone(supportPhone),
  }

  return (
    <Screen header={<Header title={t("request:title")} />}>
      <EmptyState
        illustration="kitchen"
        title={t("suspension.title")}
        message={t("suspension.message")}
        action={supportPhone ? callAction : undefined}
      />
    </Screen>
  )
}
