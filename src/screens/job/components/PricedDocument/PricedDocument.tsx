import PricedDocumentLine from "components/PricedDocumentLine/PricedDocumentLine"
import PricedDocumentTotals from "components/PricedDocumentTotals/PricedDocumentTotals"
import Column from "components/Column/Column"
import type { Schemas } from "services/api/types"
import { listRateWarnings } from "../../pricedDocumentWarnings"

type Props = {
  pricedDocument: Schemas["Quote"] | Schemas["Invoice"]
  currency: string
}

export default function PricedDocument({ pricedDocument, currency }: Props) {
  return (
    <Column gap="md">
      {pricedDocument.lines.map((line, index) => (
        <PricedDocumentLine
          key={index}
          line={line}
          currency={currency}
          warnings={listRateWarnings(line, currency)}
        />
      ))}
      <PricedDocumentTotals totals={pricedDocument} currency={currency} />
    </Column>
  )
}
