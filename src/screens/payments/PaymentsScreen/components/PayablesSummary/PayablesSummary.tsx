import AppText from "components/AppText/AppText"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Payables } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"

type Props = { payables: Payables }

export default function PayablesSummary({ payables }: Props) {
  const { t } = useTranslation("invoiceBatch")
  const { total, overdueTotal, invoiceCount, currency } = payables

  return (
    <View accessible>
      <AppText variant="amount">{formatMoney(total, currency)}</AppText>
      <AppText variant="caption" color="secondary">
        {invoiceCount > 0
          ? t("invoiceCount", { count: invoiceCount })
          : t("payables.allSent")}
        {Number(overdueTotal) > 0 && (
          <>
            {" · "}
            <AppText variant="captionStrong" color="accent">
              {t("payables.overdue", {
                amount: formatMoney(overdueTotal, currency),
              })}
            </AppText>
          </>
        )}
      </AppText>
    </View>
  )
}
