import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import MemberActions from "components/MemberActions/MemberActions"
import Screen from "components/Screen/Screen"
import { useDisclosure } from "hooks/useDisclosure"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { type Member, useTeam } from "services/api/team"
import MemberForm from "./components/MemberForm/MemberForm"

export default function MemberScreen({
  route,
  navigation,
}: ScreenProps<"Member">) {
  const { t } = useTranslation("account")
  const team = useTeam()
  const locations = useLocations({ includeArchived: true })
  const member = team.data?.members.find(
    ({ id }) => id === route.params.memberId
  )
  const menu = useDisclosure()
  // Keeps the removal sheet mounted after the member has left `team`.
  const [menuMember, setMenuMember] = useState<Member>()

  function openMenu() {
    setMenuMember(member)
    menu.open()
  }

  if (!team.data || !locations.data) {
    return (
      <FormFallbackScreen
        title={t("team.title")}
        query={team.data ? locations : team}
      />
    )
  }
  return (
    <>
      {member?.canManage ? (
        <MemberForm
          member={member}
          locations={locations.data}
          onOpenMenu={openMenu}
        />
      ) : (
        <Screen header={<Header title={t("team.title")} />}>
          <EmptyState
            illustration="team"
            title={t("member.unavailableTitle")}
            message={t("member.unavailableMessage")}
          />
        </Screen>
      )}
      {menuMember && (
        <MemberActions
          menu={menu}
          member={menuMember}
          onRemoved={() => navigation.goBack()}
        />
      )}
    </>
  )
}
