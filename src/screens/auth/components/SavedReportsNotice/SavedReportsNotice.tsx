import Notice from "components/Notice/Notice"
import { useSignedOutReports } from "hooks/useUnsentReports"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"

/** Links to the unsent visit reports of an ended session, if there are any. */
export default function SavedReportsNotice() {
  const { t } = useTranslation("visitReports")
  const { navigate } = useRootNavigation()
  const count = useSignedOutReports().length

  if (count === 0) return null
  return (
    <Notice
      tone="warning"
      title={t("signedOut.title", { count })}
      message={t("notice.severalMessage")}
      action={{
        label: t("notice.open"),
        onPress: () => navigate("SavedReports"),
      }}
    />
  )
}
