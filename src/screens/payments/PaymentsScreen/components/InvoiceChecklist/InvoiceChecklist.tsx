import Column from "components/Column/Column"
import SelectionMark from "components/SelectionMark/SelectionMark"
import Touchable from "components/Touchable/Touchable"
import { useTranslation } from "react-i18next"
import type { PayableInvoice } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import CompactInvoiceRow from "../../../components/CompactInvoiceRow/CompactInvoiceRow"
import SelectionHeader from "../../../components/SelectionHeader/SelectionHeader"
import type { InvoiceSelection } from "../../../hooks/useInvoiceSelection"
import {
  describePayableStatus,
  formatInvoiceName,
} from "../../payableInvoiceText"

type Props = {
  invoices: readonly PayableInvoice[]
  selectableIds: readonly string[]
  selection: InvoiceSelection
}

export default function InvoiceChecklist({
  invoices,
  selectableIds,
  selection,
}: Props) {
  const { t } = useTranslation("invoiceBatch")
  const hasSeveralLocations =
    new Set(invoices.map(({ locationName }) => locationName)).size > 1

  function renderInvoice(invoice: PayableInvoice) {
    const { invoiceId } = invoice
    const isSelectable = selectableIds.includes(invoiceId)
    const isSelected = isSelectable && selection.isSelected(invoiceId)
    return (
      <Touchable
        key={invoiceId}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={() => selection.setSelected([invoiceId], !isSelected)}
      >
        <CompactInvoiceRow
          leading={<SelectionMark kind="checkbox" isSelected={isSelected} />}
          title={formatInvoiceName(invoice)}
          subtitle={joinDetails([
            selection.isNew(invoiceId) && t("selection.new"),
            hasSeveralLocations && invoice.locationName,
          ])}
          status={describePayableStatus(invoice)}
          amount={formatMoney(invoice.amount, invoice.currency)}
        />
      </Touchable>
    )
  }

  return (
    <Column gap="xs">
      <SelectionHeader
        title={t("selection.count", {
          selectedCount: selectableIds.filter(selection.isSelected).length,
          count: invoices.length,
        })}
        invoiceIds={selectableIds}
        selection={selection}
      />
      <Column>{invoices.map(renderInvoice)}</Column>
    </Column>
  )
}
