import Card from "components/Card/Card"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import TextButton from "components/TextButton/TextButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import Paperclip from "lucide-react-native/icons/paperclip"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDate } from "utils/dateFormat"
import { describeDueStatus } from "utils/dueStatus"
import { joinDetails } from "utils/text"

type Props = { invoice: Schemas["Invoice"]; timeZone: string }

/** Shows the number and dates of `invoice`, and opens the vendor's own PDF. */
export default function InvoiceFacts({ invoice, timeZone }: Props) {
  const { t } = useTranslation("pricing")
  const { openUrl } = useExternalLinks()
  const isVendor = useCurrentUser().role === "vendor"
  const { status, document: pdf } = invoice
  const dueStatus = describeDueStatus(invoice, timeZone)
  const isOwed = status === "submitted" || status === "approved"
  const isOverdue = isOwed && dueStatus.tone === "accent"

  return (
    <Card>
      <KeyValueRow label={t("invoice.number")} value={invoice.invoiceNumber} />
      <KeyValueRow
        label={t("invoice.serviceDate")}
        value={formatDate(invoice.serviceDate)}
      />
      <KeyValueRow
        label={t("invoice.issuedOn")}
        value={formatDate(invoice.issuedOn)}
      />
      <KeyValueRow
        label={t("invoice.dueOn")}
        value={joinDetails([
          formatDate(invoice.dueOn),
          isOverdue && dueStatus.text,
        ])}
        valueColor={isOverdue ? "accent" : undefined}
      />
      {pdf && (
        <TextButton
          icon={Paperclip}
          label={t(isVendor ? "invoice.openOwnPdf" : "invoice.openPdf")}
          onPress={() => openUrl(pdf.url)}
        />
      )}
    </Card>
  )
}
