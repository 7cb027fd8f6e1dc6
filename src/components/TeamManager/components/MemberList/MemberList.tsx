import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"
import MemberActions from "../MemberActions/MemberActions"

type Props = { members: Member[] }

export default function MemberList({ members }: Props) {
  const { t } = useTranslation("account")
  const user = useCurrentUser()
  const menu = useDisclosure()
  const [selectedMember, setSelectedMember] = useState<Member>()

  function handleSelect(member: Member) {
    setSelectedMember(member)
    menu.open()
  }

  return (
    <>
      {members.length > 0 && (
        <Section title={t("team.members", { total: members.length })}>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.name} />}
              title={
                member.id === user.id
                  ? t("member.you", { name: member.name })
                  : member.name
              }
              subtitle={joinDetails([t(`roles.${member.role}`), member.email])}
              onPress={() => handleSelect(member)}
            />
          ))}
        </Section>
      )}
      {selectedMember && <MemberActions menu={menu} member={selectedMember} />}
    </>
  )
}
