import Column from "components/Column/Column"
import type { Location } from "services/api/locations"
import { useRequestDrafts } from "../../drafts"
import DraftRow from "../DraftRow/DraftRow"

type Props = { locations: Location[]; currentClientId: string }

/** Lists the request drafts for `locations`, except that of `currentClientId`. */
export default function DraftList({ locations, currentClientId }: Props) {
  const rows = useRequestDrafts().flatMap((draft) => {
    const location = locations.find(({ id }) => id === draft.locationId)
    if (!location || draft.clientId === currentClientId) return []
    return <DraftRow key={draft.clientId} draft={draft} location={location} />
  })
  return rows.length > 0 ? <Column>{rows}</Column> : null
}
