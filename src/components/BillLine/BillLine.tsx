import { useTranslation } from "react-i18next"
import BillRow from "components/BillRow/BillRow"
import { formatMoney, formatNumber } from "utils/numberFormat"

type Props = {
  line: {
    kind: "labour" | "parts" | "trip" | "other"
    description: string
    qty: string
    unitPrice: string
    amount: string
    isAfterHours: boolean
  }
  currency: string
  warnings?: readonly string[]
}

export default function BillLine({ line, currency, warnings }: Props) {
  const { t } = useTranslation("common")

  function describeQuantity(): string | undefined {
    const values = {
      quantity: formatNumber(line.qty),
      price: formatMoney(line.unitPrice, currency),
    }
    if (line.kind === "labour")
      return t(
        line.isAfterHours ? "bill.afterHoursAtRate" : "bill.hoursAtRate",
        values
      )
    const isSingleTrip = line.kind === "trip" && Number(line.qty) === 1
    return isSingleTrip ? undefined : t("bill.quantityAtPrice", values)
  }

  return (
    <BillRow
      title={line.description || t(`bill.kinds.${line.kind}`)}
      detail={describeQuantity()}
      warnings={warnings}
      amount={formatMoney(line.amount, currency)}
    />
  )
}
