import BillLine from "components/BillLine/BillLine"
import BillTotals from "components/BillTotals/BillTotals"
import Column from "components/Column/Column"
import type { Schemas } from "services/api/types"
import { listRateWarnings } from "../../billWarnings"

type Props = { bill: Schemas["Quote"] | Schemas["Invoice"]; currency: string }

export default function Bill({ bill, currency }: Props) {
  return (
    <Column gap="md">
      {bill.lines.map((line, index) => (
        <BillLine
          key={index}
          line={line}
          currency={currency}
          warnings={listRateWarnings(line, currency)}
        />
      ))}
      <BillTotals totals={bill} currency={currency} />
    </Column>
  )
}
