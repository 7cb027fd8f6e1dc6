import Notice from "components/Notice/Notice"
import { useUnsentReports } from "hooks/useUnsentReports"
import { useTranslation } from "react-i18next"
import { useOutboxItems } from "services/outbox/useOutboxItems"
import { isVisitItem } from "services/outbox/visitItems"

export default function UnsentItemsNotice() {
  const { t } = useTranslation(["account", "visitReports"])
  const count = useOutboxItems().filter((item) => !isVisitItem(item)).length
  const visitCount = useUnsentReports().length

  return (
    <>
      {visitCount > 0 && (
        <Notice
          tone="warning"
          title={t("visitReports:signOutTitle", { count: visitCount })}
          message={t("visitReports:signOutMessage")}
        />
      )}
      {count > 0 && (
        <Notice
          tone="warning"
          title={t("unsent.title", { count })}
          message={t("unsent.message", { count })}
        />
      )}
    </>
  )
}
