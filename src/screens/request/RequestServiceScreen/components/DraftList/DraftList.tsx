import Column from "components/Column/Column"
import type { Location } from "services/api/locations"
import { useRequestDrafts } from "../../drafts"
import DraftRow from "../DraftRow/DraftRow"

type Props = { locations: Location[]; currentClientId: string }

/** The user's other unsent drafts for `locations`. */
export default function DraftList({ locations, currentClientId }: Props) {
  const rows = useRequestDrafts().flatMap((draft) => {
    const location = locations.find(({ id }) => id === draft.locationId)
    if (!location || draft.clientId === currentClientId) return []
    return <DraftRow key={draft.clientId} draft={draft} location={location} />
  })
  return rows.length > 0 ? <Column>{rows}</Column> : null
}
