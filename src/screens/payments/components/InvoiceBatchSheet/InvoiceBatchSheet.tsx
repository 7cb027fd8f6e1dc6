import type { ActionButtonsProps } from "components/ActionButtons/ActionButtons"
import type { ButtonProps } from "components/Button/Button"
import Column from "components/Column/Column"
import Sheet from "components/Sheet/Sheet"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"
import { isGatewayMissing } from "services/api/cards"
import { isSettled } from "services/api/invoiceBatch"
import { isDecline } from "services/api/paymentErrors"
import { formatTotal } from "../../formatTotal"
import type { InvoiceBatch } from "../../hooks/useInvoiceBatch"
import BatchItemRow from "../BatchItemRow/BatchItemRow"
import BatchSummary from "../BatchSummary/BatchSummary"

type Props = ComponentProps<typeof Sheet> & {
  batch: InvoiceBatch
  currency: string
  /** Offered when the batch has ended with at least one success. */
  nextStepButton?: ButtonProps
  /** Offered in place of a retry when the card cannot be charged. */
  changeMethodButton?: ButtonProps
}

/** Renders the given sheet until `batch` starts, and then its progress and results. */
export default function InvoiceBatchSheet({
  batch,
  currency,
  nextStepButton,
  changeMethodButton,
  ...sheetProps
}: Props) {
  const { t } = useTranslation(["invoiceBatch", "common"])
  const { action, items, isRunning } = batch
  if (!action) return <Sheet {...sheetProps} />

  const { title, isOpen, onClose, onDismissed } = sheetProps
  const unsettledItems = items.filter((item) => !isSettled(item))

  function getButtons(): ActionButtonsProps {
    if (isRunning) {
      return {
        note: t("progress.keepOpen"),
        secondary: {
          label: t("progress.stop"),
          // It replaces the submit button, so a double tap would stop the batch.
          isIrreversible: true,
          onPress: batch.stop,
        },
      }
    }
    if (unsettledItems.length > 0) {
      return {
        isOnlineOnly: true,
        primary: getResumeButton(),
        secondary: {
          label: t("common:actions.close"),
          isEnabledOffline: true,
          onPress: onClose,
        },
      }
    }
    const doneButton = { label: t("common:actions.done"), onPress: onClose }
    return nextStepButton && items.some(({ status }) => status === "succeeded")
      ? { primary: nextStepButton, secondary: doneButton }
      : { primary: doneButton }
  }

  function getResumeButton(): ButtonProps | undefined {
    const error = unsettledItems[0]?.error ?? null
    if (isDecline(error) || isGatewayMissing(error)) return changeMethodButton
    return {
      label: t(error ? "results.retry" : "results.resume", {
        amount: formatTotal(unsettledItems, currency),
      }),
      isIrreversible: true,
      onPress: batch.resume,
    }
  }

  const summary = (
    <BatchSummary
      items={items}
      kind={action.kind}
      currency={currency}
      isRunning={isRunning}
    />
  )

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      isBusy={isRunning}
      onClose={onClose}
      onDismissed={onDismissed}
      // The result scrolls, since with large text it would leave the rows no room.
      headerContent={isRunning && summary}
      {...getButtons()}
    >
      {!isRunning && summary}
      <Column>
        {(isRunning ? items : moveSucceededLast(items)).map((item) => (
          <BatchItemRow
            key={item.invoiceId}
            item={item}
            kind={action.kind}
            currency={currency}
            isBatchRunning={isRunning}
          />
        ))}
      </Column>
    </Sheet>
  )
}

function moveSucceededLast(
  items: InvoiceBatch["items"]
): InvoiceBatch["items"] {
  return [
    ...items.filter(({ status }) => status !== "succeeded"),
    ...items.filter(({ status }) => status === "succeeded"),
  ]
}
