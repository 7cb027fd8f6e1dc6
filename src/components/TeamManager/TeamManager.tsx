import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import InviteCodeSheet from "components/InviteCodeSheet/InviteCodeSheet"
import MemberActions from "components/MemberActions/MemberActions"
import Screen from "components/Screen/Screen"
import type { HeaderProps } from "components/ScreenLayout/HeaderContext"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import {
  type Invite,
  type Member,
  type SentInvite,
  type Team,
  type TeamFilters,
  useTeam,
} from "services/api/team"
import InviteActions from "./components/InviteActions/InviteActions"
import InviteSheet from "./components/InviteSheet/InviteSheet"
import TeamList from "./components/TeamList/TeamList"

type Props = HeaderProps & {
  /** Selects a vendor's users or the coordinators. Omitted for a restaurant. */
  filters?: TeamFilters
  /** A restaurant's locations, archived ones included. */
  locations?: Location[]
  /** Rendered under the rows, once the team has loaded. */
  renderNotice?: (team: Team) => ReactNode
  /** Replaces the sheet that invites a vendor's user or a coordinator. */
  onInvite?: () => void
  /** Replaces the member's menu. */
  onSelectMember?: (member: Member) => void
}

/** A whole screen that lists, invites and removes the users of one team. */
export default function TeamManager({
  filters,
  locations = [],
  renderNotice,
  onInvite,
  onSelectMember,
  ...headerProps
}: Props) {
  const { t } = useTranslation("account")
  const team = useTeam(filters)
  const inviteSheet = useDisclosure()
  const codeSheet = useItemSheet<SentInvite>()
  const inviteMenu = useDisclosure()
  const memberMenu = useDisclosure()
  const [selectedInvite, setSelectedInvite] = useState<Invite>()
  const [selectedMember, setSelectedMember] = useState<Member>()

  function openInviteMenu(invite: Invite) {
    setSelectedInvite(invite)
    inviteMenu.open()
  }

  function openMemberMenu(member: Member) {
    setSelectedMember(member)
    memberMenu.open()
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header {...headerProps} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("team.invite"),
            onPress: onInvite ?? inviteSheet.open,
          }}
        />
      }
    >
      <TeamList
        query={team}
        locations={locations}
        notice={team.data && renderNotice?.(team.data)}
        onSelectInvite={openInviteMenu}
        onSelectMember={onSelectMember ?? openMemberMenu}
      />
      {filters && (
        <InviteSheet
          sheet={inviteSheet}
          filters={filters}
          onSent={codeSheet.open}
        />
      )}
      {selectedInvite && (
        <InviteActions
          menu={inviteMenu}
          invite={selectedInvite}
          onResent={codeSheet.open}
        />
      )}
      {selectedMember && (
        <MemberActions menu={memberMenu} member={selectedMember} />
      )}
      {codeSheet.item && (
        <InviteCodeSheet {...codeSheet.sheetProps} invite={codeSheet.item} />
      )}
    </Screen>
  )
}
