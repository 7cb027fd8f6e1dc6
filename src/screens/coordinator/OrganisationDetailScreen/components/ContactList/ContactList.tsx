import Avatar from "components/Avatar/Avatar"
import IconButton from "components/IconButton/IconButton"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import Section from "components/Section/Section"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Member } from "services/api/team"
import { formatPosition } from "utils/positions"
import { joinDetails } from "utils/text"

/** Sorts members with a phone first, and among those approvers first. */
function compareMembers(a: Member, b: Member): number {
  return (
    Number(b.phone !== "") - Number(a.phone !== "") ||
    Number(b.role === "approver") - Number(a.role === "approver")
  )
}

export default function ContactList({
  query,
}: {
  query: QueryState<Member[]>
}) {
  const { t } = useTranslation("coordinator")
  const { callPhone } = useExternalLinks()

  function renderMember(member: Member) {
    const { id, name, phone, email } = member
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinDetails([formatPosition(member), phone || email])}
        leading={<Avatar name={name} />}
        action={
          phone ? (
            <IconButton
              icon={Phone}
              label={t("organisation.call", { name })}
              onPress={() => callPhone(phone)}
            />
          ) : undefined
        }
      />
    )
  }

  return (
    <Section title={t("organisation.contacts")}>
      <QueryView isCompact query={query} skeleton={<SkeletonRows count={2} />}>
        {(members) => (
          <View>{[...members].sort(compareMembers).map(renderMember)}</View>
        )}
      </QueryView>
    </Section>
  )
}
