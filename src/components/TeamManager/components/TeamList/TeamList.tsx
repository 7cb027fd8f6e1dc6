import ChipRow from "components/ChipRow/ChipRow"
import EmptyState from "components/EmptyState/EmptyState"
import NoMatches from "components/NoMatches/NoMatches"
import OptionFilterChip from "components/OptionFilterChip/OptionFilterChip"
import PagedList from "components/PagedList/PagedList"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import SearchField from "components/SearchField/SearchField"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Location } from "services/api/locations"
import type { Invite, Member, Team } from "services/api/team"
import { formatLocationNames } from "utils/positions"
import { MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"
import InviteRow from "../InviteRow/InviteRow"
import MemberRow from "../MemberRow/MemberRow"
import { buildTeamRows, type TeamRow } from "./buildTeamRows"
import styles from "./styles"

type Props = {
  query: QueryState<Team>
  locations: Location[]
  notice: ReactNode
  onSelectInvite: (invite: Invite) => void
  onSelectMember: (member: Member) => void
}

export default function TeamList({
  query,
  locations,
  notice,
  onSelectInvite,
  onSelectMember,
}: Props) {
  const { t } = useTranslation(["account", "restaurant"])
  const [searchText, setSearchText] = useState("")
  const [locationId, setLocationId] = useState<string | null>(null)
  const team = query.data
  const personCount = team ? team.members.length + team.invites.length : 0
  const activeLocations = locations.filter(({ isArchived }) => !isArchived)

  function getLocationNames({ locationIds }: Member | Invite) {
    return locations.length > 1
      ? formatLocationNames(locationIds, locations)
      : undefined
  }

  function renderRow(row: TeamRow) {
    switch (row.type) {
      case "heading":
        return (
          <View style={styles.heading}>
            <SectionHeader title={row.title} />
          </View>
        )
      case "invite":
        return (
          <InviteRow
            invite={row.invite}
            locationNames={getLocationNames(row.invite)}
            onSelect={onSelectInvite}
          />
        )
      case "member":
        return (
          <MemberRow
            member={row.member}
            locationNames={getLocationNames(row.member)}
            onSelect={onSelectMember}
          />
        )
    }
  }

  return (
    <>
      <View style={styles.filters}>
        {(personCount > MAX_ITEMS_WITHOUT_SEARCH || searchText !== "") && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("team.searchPlaceholder")}
          />
        )}
        {activeLocations.length > 1 && (
          <ChipRow>
            <OptionFilterChip
              title={t("restaurant:location")}
              unfilteredLabel={t("restaurant:allLocations")}
              options={activeLocations.map(({ id, name, street, city }) => ({
                value: id,
                label: name,
                subtitle: `${street}, ${city}`,
              }))}
              value={locationId}
              onChange={setLocationId}
            />
          </ChipRow>
        )}
      </View>
      <PagedList
        query={query}
        items={team && buildTeamRows(team, { searchText, locationId })}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        footer={
          notice ? <View style={styles.notice}>{notice}</View> : undefined
        }
        empty={
          personCount > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              illustration="team"
              title={t("team.emptyTitle")}
              message={t("team.emptyMessage")}
            />
          )
        }
      />
    </>
  )
}
