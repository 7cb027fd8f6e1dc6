import { useTranslation } from "react-i18next"
import EmptyState from "components/EmptyState/EmptyState"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useIsOnline } from "hooks/useIsOnline"
import { getErrorMessage } from "services/api/errors"

type Props = { error: unknown; onRetry: () => unknown; isCompact?: boolean }

export default function ErrorState({ error, onRetry, isCompact }: Props) {
  const { t } = useTranslation("common")
  const isOnline = useIsOnline()
  useAnnouncement(isOnline ? t("states.failedTitle") : undefined)

  // Paused queries resume on reconnect, so no Retry button is needed.
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t("states.offlineTitle")}
        message={t("states.offlineMessage")}
        isCompact={isCompact}
      />
    )
  }
  return (
    <EmptyState
      illustration="failed"
      title={t("states.failedTitle")}
      message={getErrorMessage(error)}
      action={{
        label: t("actions.retry"),
        variant: "secondary",
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  )
}
