import Card from "components/Card/Card"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useApprovalSummary } from "services/api/payables"
import { formatMoney } from "utils/numberFormat"
import styles from "./styles"

export default function ApprovalLink() {
  const { t } = useTranslation("invoiceBatch")
  const navigation = useRootNavigation()
  const summary = useApprovalSummary().data
  if (!summary?.invoiceCount) return null

  return (
    <Card tone="warning" style={styles.card}>
      <ListRow
        title={t("approval.link", { count: summary.invoiceCount })}
        titleColor="warning"
        subtitle={formatMoney(summary.total, summary.currency)}
        hasDivider={false}
        onPress={() => navigation.navigate("InvoiceApproval")}
      />
    </Card>
  )
}
