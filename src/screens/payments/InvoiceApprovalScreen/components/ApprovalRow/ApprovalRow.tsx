import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import SelectionMark from "components/SelectionMark/SelectionMark"
import Touchable from "components/Touchable/Touchable"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { usePrefetchJob } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import type { InvoiceSelection } from "../../../hooks/useInvoiceSelection"
import { toBatchInvoice } from "../../toBatchInvoice"
import { describeReviewReason } from "./describeReviewReason"
import styles from "./styles"

type Props = { invoice: Schemas["InvoiceSummary"]; selection: InvoiceSelection }

export default function ApprovalRow({ invoice, selection }: Props) {
  const { t } = useTranslation("invoiceBatch")
  const navigation = useRootNavigation()
  const { id, jobId, currency, reviewReasons } = invoice
  usePrefetchJob({ id: jobId, updatedAt: invoice.jobUpdatedAt })

  const { title, subtitle, amount } = toBatchInvoice(invoice)
  const value = formatMoney(amount, currency)
  const rowProps = {
    title,
    subtitle,
    value,
    onPress: () => navigation.navigate("JobDetail", { jobId, tab: "invoice" }),
  }

  if (invoice.needsReview) {
    const isCallback = reviewReasons[0]?.kind === "recent_repair"
    return (
      <ListRow
        {...rowProps}
        leading={
          <IconTile
            icon={isCallback ? RotateCcw : TriangleAlert}
            tone="warning"
          />
        }
        status={reviewReasons
          .map((reason) => describeReviewReason(reason, currency))
          .join("\n")}
        statusColor="warning"
      />
    )
  }

  const isSelected = selection.isSelected(id)
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={joinDetails([title, subtitle, value])}
          onPress={() => selection.setSelected([id], !isSelected)}
          style={styles.checkbox}
        >
          <SelectionMark kind="checkbox" isSelected={isSelected} />
        </Touchable>
        <Column isFlexible>
          <ListRow
            {...rowProps}
            status={selection.isNew(id) ? t("selection.new") : undefined}
            statusColor="warning"
            hasDivider={false}
          />
        </Column>
      </View>
      <Divider />
    </View>
  )
}
