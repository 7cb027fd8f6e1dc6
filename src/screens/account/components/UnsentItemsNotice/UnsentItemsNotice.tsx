import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import { useOutboxItems } from "services/outbox/useOutboxItems"

export default function UnsentItemsNotice() {
  const { t } = useTranslation("account")
  const count = useOutboxItems().length
  if (count === 0) return null
  return (
    <Notice
      tone="warning"
      title={t("unsent.title", { count })}
      message={t("unsent.message", { count })}
    />
  )
}
