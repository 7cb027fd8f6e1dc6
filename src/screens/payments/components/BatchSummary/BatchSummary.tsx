import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useTranslation } from "react-i18next"
import {
  type BatchAction,
  type BatchItem,
  isSettled,
} from "services/api/invoiceBatch"
import { formatTotal } from "../../formatTotal"

type Props = {
  items: readonly BatchItem[]
  kind: BatchAction["kind"]
  currency: string
  isRunning: boolean
}

export default function BatchSummary({
  items,
  kind,
  currency,
  isRunning,
}: Props) {
  const { t } = useTranslation("invoiceBatch")
  const count = items.length
  const settledCount = items.filter(isSettled).length
  const succeededItems = items.filter(({ status }) => status === "succeeded")
  const amount = formatTotal(succeededItems, currency)

  function describeInterruption(): string {
    if (items.some(({ status }) => status === "unknown")) {
      return t(`${kind}.unknown`)
    }
    return t(settledCount < count ? "results.stopped" : "results.rejected")
  }

  if (isRunning) {
    const current = Math.min(settledCount + 1, count)
    return (
      <Column gap="sm">
        <AppText variant="label">
          {t(`${kind}.progress`, { current, total: count })}
        </AppText>
        <ProgressBar fraction={settledCount / count} />
      </Column>
    )
  }
  if (succeededItems.length === count) {
    return (
      <Notice
        isAlert
        tone="success"
        title={t(`${kind}.complete`, { count, amount })}
        message={t(`${kind}.nextStep`)}
      />
    )
  }
  return (
    <Notice
      isAlert
      tone="warning"
      title={t(`${kind}.partial`, {
        succeededCount: succeededItems.length,
        total: count,
        amount,
      })}
      message={describeInterruption()}
    />
  )
}
