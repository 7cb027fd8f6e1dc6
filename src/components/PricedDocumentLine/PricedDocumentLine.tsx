import { useTranslation } from "react-i18next"
import PricedDocumentRow from "components/PricedDocumentRow/PricedDocumentRow"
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

export default function PricedDocumentLine({
  line,
  currency,
  warnings,
}: Props) {
  const { t } = useTranslation("common")

  function describeQuantity(): string | undefined {
    const values = {
      quantity: formatNumber(line.qty),
      price: formatMoney(line.unitPrice, currency),
    }
    if (line.kind === "labour")
      return t(
        line.isAfterHours
          ? "pricedDocument.afterHoursAtRate"
          : "pricedDocument.hoursAtRate",
        values
      )
    const isTripOrDiscount = line.kind === "trip" || Number(line.unitPrice) < 0
    return isTripOrDiscount && Number(line.qty) === 1
      ? undefined
      : t("pricedDocument.quantityAtPrice", values)
  }

  return (
    <PricedDocumentRow
      title={line.description || t(`pricedDocument.kinds.${line.kind}`)}
      detail={describeQuantity()}
      warnings={warnings}
      amount={formatMoney(line.amount, currency)}
    />
  )
}
