import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useTranslation } from "react-i18next"
import type { PayableInvoice, PayableVendor } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"
import PayableInvoiceRow from "../PayableInvoiceRow/PayableInvoiceRow"
import styles from "./styles"

type Props = {
  vendor: PayableVendor
  currency: string
  /** True for the vendor that is due first, whose button is the screen's primary one. */
  isPrimary: boolean
  onPay: () => void
  onInvoicePress: (invoice: PayableInvoice) => void
}

export default function PayableVendorCard({
  vendor,
  currency,
  isPrimary,
  onPay,
  onInvoicePress,
}: Props) {
  const { t } = useTranslation(["invoiceBatch", "payments"])
  const { vendorName, invoices, invoiceCount } = vendor
  const amount = formatMoney(vendor.total, currency)

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={vendorName} />
        <AppText role="heading" variant="rowTitle" style={styles.name}>
          {vendorName}
        </AppText>
      </Row>
      <Column>
        {invoices.map((invoice) => (
          <PayableInvoiceRow
            key={invoice.invoiceId}
            invoice={invoice}
            onPress={() => onInvoicePress(invoice)}
          />
        ))}
        {invoiceCount > invoices.length && (
          <TextButton
            label={t("payables.viewAll", { invoiceCount })}
            onPress={onPay}
          />
        )}
      </Column>
      <Button
        label={t("payments:pay.submit", { amount })}
        accessibilityLabel={t("payables.payVendor", {
          amount,
          vendor: vendorName,
        })}
        variant={isPrimary ? "primary" : "secondary"}
        isCompact
        onPress={onPay}
      />
    </Card>
  )
}
