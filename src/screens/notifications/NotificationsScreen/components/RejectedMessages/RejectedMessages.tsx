import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import QueuedItemActions from "components/QueuedItemActions/QueuedItemActions"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useRejectedMessages } from "services/outbox/useOutboxItems"
import styles from "./styles"

/** Lists the rejected messages of all jobs, including inaccessible ones. */
export default function RejectedMessages() {
  const { t } = useTranslation("messaging")
  const navigation = useRootNavigation()
  const messages = useRejectedMessages()

  if (messages.length === 0) return null
  return (
    <Column gap="sm" style={styles.list}>
      {messages.map((message) => (
        <Notice
          key={message.clientId}
          tone="accent"
          title={t("outbox.messageRejected", { jobNumber: message.jobNumber })}
          message={message.refusalReason ?? undefined}
        >
          <AppText variant="labelMedium" selectable style={styles.text}>
            {message.text ? `“${message.text}”` : t("photo")}
          </AppText>
          <QueuedItemActions
            item={message}
            // The message stays queued, because the user may have lost access
            // to its job.
            onEdit={() =>
              navigation.navigate("JobDetail", {
                jobId: message.jobId,
                tab: "messages",
              })
            }
          />
        </Notice>
      ))}
    </Column>
  )
}
