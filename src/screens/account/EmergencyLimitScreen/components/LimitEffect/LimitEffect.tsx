import Big from "big.js"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatShortMoney } from "utils/numberFormat"

type Props = { limit: string | null; organisation: Schemas["Organisation"] }

/** Describes what an emergency `limit` approves beyond the ordinary approval limit. */
export default function LimitEffect({ limit, organisation }: Props) {
  const { t } = useTranslation("account")
  const { approvalLimit, currency } = organisation

  if (limit !== null && Big(limit).gt(approvalLimit)) {
    const amount = formatShortMoney(limit, currency)
    return (
      <Notice
        tone="success"
        title={t("emergencyLimit.automaticTitle", { amount })}
        message={t("emergencyLimit.automaticMessage")}
      />
    )
  }
  if (Big(approvalLimit).gt(0)) {
    const amount = formatShortMoney(approvalLimit, currency)
    return (
      <Notice
        title={t("emergencyLimit.ordinaryTitle", { amount })}
        message={t("emergencyLimit.ordinaryMessage")}
      />
    )
  }
  return (
    <Notice
      title={t("emergencyLimit.manualTitle")}
      message={t("emergencyLimit.manualMessage")}
    />
  )
}
