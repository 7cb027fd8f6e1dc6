import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import Mail from "lucide-react-native/icons/mail"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { Invite, SentInvite } from "services/api/team"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"
import InviteActions from "../InviteActions/InviteActions"

type Props = { invites: Invite[]; onResent: (invite: SentInvite) => void }

function formatExpiryDate({ expiresAt }: Invite): string {
  return formatDate(getZonedDate(expiresAt, getTimeZone()), "monthDay")
}

export default function InviteList({ invites, onResent }: Props) {
  const { t } = useTranslation("account")
  const menu = useDisclosure()
  const [selectedInvite, setSelectedInvite] = useState<Invite>()

  function getWarning({ isBounced, isExpired }: Invite): string | undefined {
    if (isBounced) return t("invite.bounced")
    return isExpired ? t("invite.expired") : undefined
  }

  function handleSelect(invite: Invite) {
    setSelectedInvite(invite)
    menu.open()
  }

  return (
    <>
      {invites.length > 0 && (
        <Section title={t("team.invited", { total: invites.length })}>
          {invites.map((invite) => (
            <ListRow
              key={invite.id}
              leading={
                <IconTile
                  icon={Mail}
                  tone={getWarning(invite) ? "warning" : "info"}
                />
              }
              title={invite.email}
              status={getWarning(invite)}
              statusColor="warning"
              subtitle={joinDetails([
                t(`roles.${invite.role}`),
                invite.senderName &&
                  t("invite.sender", { name: invite.senderName }),
                !invite.isExpired &&
                  t("invite.validUntil", { date: formatExpiryDate(invite) }),
              ])}
              onPress={() => handleSelect(invite)}
            />
          ))}
        </Section>
      )}
      {selectedInvite && (
        <InviteActions
          menu={menu}
          invite={selectedInvite}
          onResent={onResent}
        />
      )}
    </>
  )
}
