import Big from "big.js"
import { useTranslation } from "react-i18next"
import PricedDocumentLine from "components/PricedDocumentLine/PricedDocumentLine"
import PricedDocumentRow from "components/PricedDocumentRow/PricedDocumentRow"
import Column from "components/Column/Column"
import type { Schemas } from "services/api/types"
import { formatMoney, formatTaxRate } from "utils/numberFormat"
import { listRateWarnings } from "../../pricedDocumentWarnings"

type Props = {
  pricedDocument: Schemas["Quote"] | Schemas["Invoice"]
  currency: string
}

/** Lists the lines and tax of `pricedDocument`, below its total. */
export default function PricedDocument({ pricedDocument, currency }: Props) {
  const { t } = useTranslation("common")
  const { lines, tax, taxRate } = pricedDocument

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
      {!Big(tax).eq(0) && (
        <PricedDocumentRow
          title={t("pricedDocument.taxAtRate", {
            rate: formatTaxRate(taxRate),
          })}
          amount={formatMoney(tax, currency)}
        />
      )}
    </Column>
  )
}
