import Notice from "components/Notice/Notice"
import { millisecondsInMinute } from "date-fns/constants"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useApiQuery } from "services/api/useApiQuery"
import styles from "./styles"

export default function SchedulerNotice() {
  const { t } = useTranslation("coordinator")
  // Polled, because a Redis outage stops the socket events too.
  const { data: isLate } = useApiQuery("/health", {
    refetchInterval: millisecondsInMinute,
    staleTime: millisecondsInMinute,
    select: (health) => health.isSchedulerLate,
  })

  if (!isLate) return null
  return (
    <View style={styles.container}>
      <Notice
        isAlert
        tone="warning"
        title={t("queue.schedulerLate.title")}
        message={t("queue.schedulerLate.message")}
      />
    </View>
  )
}
