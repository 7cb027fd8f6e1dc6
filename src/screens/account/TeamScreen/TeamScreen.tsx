import TeamManager from "components/TeamManager/TeamManager"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"

export default function TeamScreen() {
  const { t } = useTranslation("account")
  const { companyName } = useCurrentUser()
  return (
    <TeamManager
      title={t("team.title")}
      subtitle={companyName ?? undefined}
      inviteRoles={["requester", "approver"]}
    />
  )
}
