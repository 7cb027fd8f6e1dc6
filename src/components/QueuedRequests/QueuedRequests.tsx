import Column from "components/Column/Column"
import { useQueuedRequests } from "services/outbox/useOutboxItems"
import QueuedRequestCard from "./components/QueuedRequestCard/QueuedRequestCard"
import styles from "./styles"

export default function QueuedRequests() {
  const requests = useQueuedRequests()

  if (requests.length === 0) return null
  return (
    <Column gap="sm" style={styles.list}>
      {requests.map((request) => (
        <QueuedRequestCard key={request.clientId} request={request} />
      ))}
    </Column>
  )
}
