import Icon from "components/Icon/Icon"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { ApiError, getErrorMessage, isEditConflict } from "services/api/errors"
import type { BatchAction, BatchItem } from "services/api/invoiceBatch"
import { colors } from "styles/theme"
import { formatMoney } from "utils/numberFormat"
import CompactInvoiceRow from "../CompactInvoiceRow/CompactInvoiceRow"

const APPEARANCE_BY_STATUS = {
  queued: { icon: CircleDashed, tone: "neutral" },
  running: { icon: undefined, tone: "neutral" },
  succeeded: { icon: CircleCheck, tone: "success" },
  rejected: { icon: TriangleAlert, tone: "warning" },
  failed: { icon: CircleAlert, tone: "accent" },
  unknown: { icon: TriangleAlert, tone: "warning" },
} as const

type Props = {
  item: BatchItem
  kind: BatchAction["kind"]
  currency: string
  isBatchRunning: boolean
}

function BatchItemRow({ item, kind, currency, isBatchRunning }: Props) {
  const { t } = useTranslation("invoiceBatch")
  const { status, error } = item
  const { icon, tone } = APPEARANCE_BY_STATUS[status]

  function describeStatus(): string {
    if (status === "queued" && isBatchRunning) return t("items.waiting")
    if (status === "unknown") return t("items.unknown")
    if (status !== "rejected" && status !== "failed") {
      return t(`${kind}.items.${status}`)
    }
    if (isEditConflict(error)) return t("items.needsReview")
    if (error instanceof ApiError && error.code === "wrong_status") {
      return t("items.alreadyHandled")
    }
    return getErrorMessage(error)
  }

  return (
    <View accessible>
      <CompactInvoiceRow
        leading={
          icon ? (
            <Icon icon={icon} color={tone} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.textPrimary} />
          )
        }
        title={item.title}
        subtitle={item.subtitle}
        status={{ text: describeStatus(), tone }}
        amount={formatMoney(item.amount, currency)}
      />
    </View>
  )
}

export default memo(BatchItemRow)
