import Notice from "components/Notice/Notice"
import TeamManager from "components/TeamManager/TeamManager"
import { useTranslation } from "react-i18next"
import type { Team } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"

export default function VendorTeamScreen() {
  const { t } = useTranslation(["vendorTeam", "account"])
  const { companyName } = useCurrentUser()

  function renderHint({ members }: Team) {
    return members.length > 1 ? (
      <Notice tone="neutral" message={t("coordinatorOnly")} />
    ) : (
      <Notice title={t("solo.title")} message={t("solo.message")} />
    )
  }

  return (
    <TeamManager
      title={t("account:team.title")}
      subtitle={companyName ?? undefined}
      filters={{ role: "vendor" }}
      renderNotice={renderHint}
    />
  )
}
