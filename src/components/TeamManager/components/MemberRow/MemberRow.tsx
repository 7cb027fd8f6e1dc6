import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatPositionWithLimit } from "utils/positions"
import { joinDetails } from "utils/text"

type Props = {
  member: Member
  locationNames?: string
  onSelect: (member: Member) => void
}

export default function MemberRow({ member, locationNames, onSelect }: Props) {
  const { t } = useTranslation(["account", "vendorTeam"])
  const user = useCurrentUser()
  const { name, role } = member
  const isPhoneMissing = member.accessLevel === "technician" && !member.phone
  const status = joinDetails([
    formatPositionWithLimit(member, user.currency),
    isPhoneMissing && t("vendorTeam:noPhone"),
  ])
  return (
    <ListRow
      leading={
        <Avatar
          name={name}
          userId={role === "vendor" ? member.id : undefined}
        />
      }
      title={member.id === user.id ? t("member.you", { name }) : name}
      status={role === "coordinator" ? undefined : status}
      subtitle={locationNames ?? member.email}
      onPress={member.canManage ? () => onSelect(member) : undefined}
    />
  )
}
