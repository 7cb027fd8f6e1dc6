import Big from "big.js"
import { useTranslation } from "react-i18next"
import PricedDocumentLine from "components/PricedDocumentLine/PricedDocumentLine"
import PricedDocumentRow from "components/PricedDocumentRow/PricedDocumentRow"
import Column from "components/Column/Column"
import type { Schemas } from "services/api/types"
import { formatMoney, formatTaxSettings } from "utils/numberFormat"
import { listRateWarnings } from "../../pricedDocumentWarnings"

type Props = {
  pricedDocument: Schemas["Quote"] | Schemas["Invoice"]
  currency: string
}

/** Lists the lines and tax of `pricedDocument`, below its total. */
export default function PricedDocument({ pricedDocument, currency }: Props) {
  const { t } = useTranslation("common")
  const { lines, subtotal, tax, taxRate } = pricedDocument
  // With untaxed labour, the row explains a tax of 0.
  const showsTax = Big(subtotal).times(taxRate).gt(0)

  return (
    <Column gap="md">
      {lines.map((line, index) => (
        <PricedDocumentLine
          key={index}
          line={line}
          currency={currency}
          warnings={listRateWarnings(line, currency)}
        />
      ))}
      {showsTax && (
        <PricedDocumentRow
          title={t("pricedDocument.taxAtRate", {
            rate: formatTaxSettings(pricedDocument),
          })}
          amount={formatMoney(tax, currency)}
        />
      )}
    </Column>
  )
}
