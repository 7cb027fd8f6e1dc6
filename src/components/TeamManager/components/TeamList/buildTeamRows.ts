import i18n from "locales/i18n"
import type { Invite, Member, Team } from "services/api/team"
import { formatPosition } from "utils/positions"
import { filterByWords } from "utils/wordSearch"

export type TeamRow = { id: string } & (
  | { type: "heading"; title: string }
  | { type: "invite"; invite: Invite }
  | { type: "member"; member: Member }
)

type Criteria = { searchText: string; locationId: string | null }

function getSearchedTexts(person: Member | Invite): string[] {
  return [
    "name" in person ? person.name : "",
    person.email,
    formatPosition(person),
  ]
}

/** With `locationId`, its own people precede those who have every location. */
function filterPeople<Person extends Member | Invite>(
  people: Person[],
  { searchText, locationId }: Criteria
): Person[] {
  const matches = searchText
    ? filterByWords(people, searchText, getSearchedTexts)
    : people
  if (!locationId) return matches
  return [
    ...matches.filter(({ locationIds }) => locationIds?.includes(locationId)),
    ...matches.filter(({ locationIds }) => !locationIds),
  ]
}

function addHeading(id: "invited" | "members", rows: TeamRow[]): TeamRow[] {
  if (rows.length === 0) return []
  const title = i18n.t(`account:team.${id}`, { total: rows.length })
  return [{ id, type: "heading", title }, ...rows]
}

export function buildTeamRows(team: Team, criteria: Criteria): TeamRow[] {
  const inviteRows = filterPeople(team.invites, criteria).map(
    (invite): TeamRow => ({ id: invite.id, type: "invite", invite })
  )
  const memberRows = filterPeople(team.members, criteria).map(
    (member): TeamRow => ({ id: member.id, type: "member", member })
  )
  return [
    ...addHeading("invited", inviteRows),
    ...addHeading("members", memberRows),
  ]
}
