import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type SentInvite, type TeamFilters, useTeam } from "services/api/team"
import InviteCodeSheet from "./components/InviteCodeSheet/InviteCodeSheet"
import InviteList from "./components/InviteList/InviteList"
import InviteSheet, {
  type InviteRoles,
} from "./components/InviteSheet/InviteSheet"
import MemberList from "./components/MemberList/MemberList"

type Props = {
  title: string
  subtitle?: string
  /** Selects a vendor's users or the coordinators. Omitted for an approver. */
  filters?: TeamFilters
  inviteRoles: InviteRoles
}

/** A whole screen that lists, invites and removes the users of one team. */
export default function TeamManager({
  title,
  subtitle,
  filters = {},
  inviteRoles,
}: Props) {
  const { t } = useTranslation("account")
  const team = useTeam(filters)
  const inviteSheet = useDisclosure()
  const codeSheet = useDisclosure()
  const [sentInvite, setSentInvite] = useState<SentInvite>()

  function handleInviteSent(invite: SentInvite) {
    setSentInvite(invite)
    codeSheet.open()
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{ label: t("team.invite"), onPress: inviteSheet.open }}
        />
      }
      onRefresh={team.refetch}
    >
      <QueryView query={team}>
        {({ members, invites }) => (
          <>
            <InviteList invites={invites} onResent={handleInviteSent} />
            <MemberList members={members} />
            {members.length + invites.length === 0 && (
              <EmptyState
                illustration="team"
                title={t("team.emptyTitle")}
                message={t("team.emptyMessage")}
              />
            )}
          </>
        )}
      </QueryView>
      <InviteSheet
        sheet={inviteSheet}
        roles={inviteRoles}
        vendorId={filters.vendorId}
        onSent={handleInviteSent}
      />
      {sentInvite && <InviteCodeSheet sheet={codeSheet} invite={sentInvite} />}
    </Screen>
  )
}
