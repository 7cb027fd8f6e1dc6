import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatPositionWithLimit } from "utils/positions"

type Props = {
  member: Member
  locationNames?: string
  onSelect: (member: Member) => void
}

export default function MemberRow({ member, locationNames, onSelect }: Props) {
  const { t } = useTranslation("account")
  const user = useCurrentUser()
  const { name, role } = member
  const hasSinglePosition = role === "coordinator" || role === "vendor"
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.id === user.id ? t("member.you", { name }) : name}
      status={
        hasSinglePosition
          ? undefined
          : formatPositionWithLimit(member, user.currency)
      }
      subtitle={locationNames ?? member.email}
      onPress={member.canManage ? () => onSelect(member) : undefined}
    />
  )
}
