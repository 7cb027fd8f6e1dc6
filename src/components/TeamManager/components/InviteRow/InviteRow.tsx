import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Mail from "lucide-react-native/icons/mail"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { Invite } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatPositionWithLimit } from "utils/positions"
import { joinDetails } from "utils/text"

type Props = {
  invite: Invite
  locationNames?: string
  onSelect: (invite: Invite) => void
}

function formatExpiryDate({ expiresAt }: Invite): string {
  return formatDate(getZonedDate(expiresAt, getTimeZone()), "monthDay")
}

export default function InviteRow({ invite, locationNames, onSelect }: Props) {
  const { t } = useTranslation("account")
  const { currency } = useCurrentUser()

  function getWarning(): string | undefined {
    if (invite.isBounced) return t("invite.bounced")
    return invite.isExpired ? t("invite.expired") : undefined
  }

  const warning = getWarning()
  const position = formatPositionWithLimit(invite, currency)
  return (
    <ListRow
      leading={<IconTile icon={Mail} tone={warning ? "warning" : "info"} />}
      title={invite.email}
      status={warning ?? position}
      statusColor={warning ? "warning" : "secondary"}
      subtitle={joinDetails([
        warning && position,
        locationNames,
        invite.senderName && t("invite.sender", { name: invite.senderName }),
        !invite.isExpired &&
          t("invite.validUntil", { date: formatExpiryDate(invite) }),
      ])}
      onPress={invite.canManage ? () => onSelect(invite) : undefined}
    />
  )
}
