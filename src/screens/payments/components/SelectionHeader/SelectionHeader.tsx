import SectionHeader from "components/SectionHeader/SectionHeader"
import { useTranslation } from "react-i18next"
import type { InvoiceSelection } from "../../hooks/useInvoiceSelection"

type Props = {
  title: string
  invoiceIds: readonly string[]
  selection: InvoiceSelection
}

export default function SelectionHeader({
  title,
  invoiceIds,
  selection,
}: Props) {
  const { t } = useTranslation("invoiceBatch")
  const isAllSelected = invoiceIds.every(selection.isSelected)

  return (
    <SectionHeader
      title={title}
      action={{
        label: t(isAllSelected ? "selection.clear" : "selection.selectAll"),
        isDisabled: invoiceIds.length === 0,
        onPress: () => selection.setSelected(invoiceIds, !isAllSelected),
      }}
    />
  )
}
