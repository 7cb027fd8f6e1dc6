import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import AgingBar from "../AgingBar/AgingBar"
import InvoiceTotal from "../InvoiceTotal/InvoiceTotal"

type Props = {
  /** One for each currency. */
  totals: Schemas["OwedTotal"][]
}

export default function OwedSummary({ totals }: Props) {
  const { t } = useTranslation("receivables")

  function describeUnapproved(total: Schemas["OwedTotal"]) {
    if (total.unapprovedCount === 0) return undefined
    const amount = formatMoney(total.unapprovedTotal, total.currency)
    return t("owed.unapprovedTotal", { amount })
  }

  return totals.map((total) => (
    <View key={total.currency}>
      <InvoiceTotal
        total={total}
        detail={describeUnapproved(total)}
        showsCurrency={totals.length > 1}
      />
      <AgingBar total={total} />
    </View>
  ))
}
