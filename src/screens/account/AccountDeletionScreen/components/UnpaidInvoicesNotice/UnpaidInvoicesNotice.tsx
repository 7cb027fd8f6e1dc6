import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"

type Props = { preview: Schemas["DeletionPreview"]; currency: string }

/** Names what the organisation owes, if the deletion would close it. */
export default function UnpaidInvoicesNotice({ preview, currency }: Props) {
  const { t } = useTranslation("account")
  const { isLastMember, balances, unpaidTotal, uninvoicedJobCount } = preview
  if (!isLastMember || balances.length + uninvoicedJobCount === 0) return null

  return (
    <Column gap="sm">
      <Notice
        isAlert
        tone="accent"
        title={
          balances.length > 0
            ? t("deletion.owedTitle", {
                amount: formatMoney(unpaidTotal, currency),
              })
            : t("deletion.uninvoicedTitle")
        }
        message={t("deletion.owedMessage")}
      />
      {balances.map(({ vendorName, invoiceCount, total }) => (
        <ListRow
          key={vendorName}
          isCompact
          title={vendorName}
          subtitle={t("deletion.invoiceCount", { count: invoiceCount })}
          value={formatMoney(total, currency)}
        />
      ))}
      {uninvoicedJobCount > 0 && (
        <AppText color="secondary">
          {t("deletion.uninvoicedJobs", { count: uninvoicedJobCount })}
        </AppText>
      )}
    </Column>
  )
}
