import TeamManager from "components/TeamManager/TeamManager"
import TextButton from "components/TextButton/TextButton"
import { usePermission } from "hooks/usePermission"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import type { Member } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import styles from "./styles"

export default function TeamScreen({ navigation }: ScreenProps<"Team">) {
  const { t } = useTranslation("account")
  const { companyName } = useCurrentUser()
  const canReadChangeLog = usePermission("manage_organisation")
  const canChangePositions = usePermission("manage_all_members")
  const locations = useLocations({ includeArchived: true }).data
  const canEditAccess = canChangePositions || locations?.length !== 1

  function openMember(member: Member) {
    navigation.navigate("Member", { memberId: member.id })
  }

  return (
    <TeamManager
      title={t("team.title")}
      subtitle={companyName ?? undefined}
      trailing={
        canReadChangeLog && (
          <TextButton
            label={t("changeLog.link")}
            onPress={() => navigation.navigate("ChangeLog")}
            style={styles.link}
          />
        )
      }
      locations={locations}
      onInvite={() => navigation.navigate("Invite")}
      onSelectMember={canEditAccess ? openMember : undefined}
    />
  )
}
