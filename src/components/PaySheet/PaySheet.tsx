import type { ActionButtonsProps } from "components/ActionButtons/ActionButtons"
import CardFormSheet from "components/CardFormSheet/CardFormSheet"
import CardOptions, {
  CARD_OPTION_HEIGHT,
} from "components/CardOptions/CardOptions"
import ErrorNotice from "components/ErrorNotice/ErrorNotice"
import PaymentMethodControl, {
  type PaymentMethod,
} from "components/PaymentMethodControl/PaymentMethodControl"
import PaymentNoticeFields from "components/PaymentNoticeFields/PaymentNoticeFields"
import PendingPaymentNotice from "components/PendingPaymentNotice/PendingPaymentNotice"
import QueryFallback from "components/QueryFallback/QueryFallback"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SuccessView from "components/SuccessView/SuccessView"
import { useCardFormSheet } from "hooks/useCardFormSheet"
import { usePermission } from "hooks/usePermission"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { isGatewayMissing } from "services/api/cards"
import { useJob } from "services/api/jobs"
import { isOutcomeUnknown } from "services/api/paymentErrors"
import { describePaymentNotice } from "utils/dueStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import PaidView from "./components/PaidView/PaidView"
import PaymentErrorNotice from "./components/PaymentErrorNotice/PaymentErrorNotice"
import { useCardPayment } from "./useCardPayment"
import { useManualPayment } from "./useManualPayment"

type Props = SheetVisibilityProps & {
  jobId: string
  initialMethod?: PaymentMethod
}

/** Keep it mounted once the job is paid: it confirms the payment. */
export default function PaySheet({
  jobId,
  initialMethod = "card",
  isOpen,
  onClose,
  onDismissed,
}: Props) {
  const { t } = useTranslation(["payments", "paymentNotices", "common"])
  const navigation = useRootNavigation()
  const jobQuery = useJob(jobId)
  const payment = useCardPayment(jobId)
  const manualPayment = useManualPayment(jobId)
  const [method, setMethod] = useState(initialMethod)
  const canAddCard = usePermission("manage_cards")
  const cardForm = useCardFormSheet({ isOpen, onClose, onDismissed })
  const opensReceiptRef = useRef(false)

  const { cards, selectedCard, pendingPayment, error } = payment
  // A pending payment can be retried even after its card was removed.
  const cardId = pendingPayment?.cardId ?? selectedCard?.id
  const isRetry = Boolean(pendingPayment) || isOutcomeUnknown(error)
  const job = jobQuery.data
  const invoice = job?.invoices[0]
  const amount = invoice ? formatMoney(invoice.total, job.currency) : ""
  const isPaid = job?.status === "paid"
  const hasGateway = !isGatewayMissing(cards.error) && !isGatewayMissing(error)
  // A card payment with an unknown outcome must be resolved first.
  const isManual = !hasGateway || (method === "manual" && !isRetry)
  const isSubmitting = payment.isPending || manualPayment.isPending

  function handleMethodChange(nextMethod: PaymentMethod) {
    if (!isSubmitting) setMethod(nextMethod)
  }

  function handleViewReceipt() {
    opensReceiptRef.current = true
    onClose()
  }

  function handleDismissed() {
    if (!isOutcomeUnknown(error)) payment.clearError()
    manualPayment.retainReference()
    if (opensReceiptRef.current && invoice) {
      navigation.navigate("Receipt", { invoiceId: invoice.id })
    }
    opensReceiptRef.current = false
    cardForm.parentSheetProps.onDismissed()
  }

  function getTitles() {
    if (!job?.vendor || isPaid) return { title: t("pay.defaultTitle") }
    return {
      title: t("pay.title", { vendor: job.vendor.name }),
      subtitle: joinDetails([
        `#${job.jobNumber}`,
        job.equipment?.label ?? job.category.name,
        job.location.name,
      ]),
    }
  }

  function getButtons(): ActionButtonsProps {
    const doneButton = { label: t("common:actions.done"), onPress: onClose }
    if (isPaid && !job.isNoCharge) {
      const secondary = {
        label: t("pay.viewReceipt"),
        onPress: handleViewReceipt,
      }
      return { primary: doneButton, secondary }
    }
    if (isPaid || invoice?.paymentNotice) return { primary: doneButton }
    if (invoice && isManual) {
      return {
        isOnlineOnly: true,
        primary: {
          label: t("paymentNotices:form.submit", { amount }),
          isLoading: manualPayment.isPending,
          isIrreversible: true,
          onPress: () => manualPayment.sendNotice(invoice.id),
        },
      }
    }
    if (!invoice || !cards.data) return {}
    if (!cardId && !canAddCard) return { primary: doneButton }
    if (!cardId) {
      const primary = { label: t("card.add"), onPress: cardForm.open }
      return { isOnlineOnly: true, primary }
    }
    return {
      isOnlineOnly: true,
      primary: {
        label: t(isRetry ? "pay.retry" : "pay.submit", {
          amount,
        }),
        isLoading: payment.isPending,
        isIrreversible: true,
        onPress: () => payment.payInvoice(invoice.id, cardId),
      },
    }
  }

  function renderContent() {
    if (isPaid) return <PaidView job={job} amount={amount} />
    if (job && invoice?.paymentNotice) {
      return (
        <SuccessView
          illustration="sent"
          title={t("paymentNotices:sent.title", { amount })}
          message={t("paymentNotices:sent.message", {
            notice: describePaymentNotice(
              invoice.paymentNotice,
              job.location.timezone
            ),
            vendor: invoice.vendorName,
          })}
        />
      )
    }
    return (
      <>
        {hasGateway && !cards.isPending && !isRetry && (
          <PaymentMethodControl value={method} onChange={handleMethodChange} />
        )}
        {job && isManual ? (
          <>
            <ErrorNotice error={manualPayment.error} />
            <PaymentNoticeFields
              control={manualPayment.control}
              instructions={job.vendor?.paymentInstructions}
            />
          </>
        ) : (
          renderCards()
        )}
      </>
    )
  }

  function renderCards() {
    if (!invoice || !cards.data) {
      return (
        <QueryFallback
          isCompact
          query={invoice ? cards : jobQuery}
          skeleton={<SkeletonCards count={2} height={CARD_OPTION_HEIGHT} />}
        />
      )
    }
    return (
      <>
        {pendingPayment && <PendingPaymentNotice payment={pendingPayment} />}
        {error && !pendingPayment && (
          <PaymentErrorNotice error={error} card={payment.attemptedCard} />
        )}
        <CardOptions
          cards={cards.data}
          selectedCardId={cardId}
          isLocked={payment.isPending || isRetry}
          onSelect={payment.selectCard}
          onAdd={canAddCard ? cardForm.open : undefined}
        />
      </>
    )
  }

  return (
    <>
      <Sheet
        {...cardForm.parentSheetProps}
        onDismissed={handleDismissed}
        {...getTitles()}
        {...getButtons()}
      >
        {renderContent()}
      </Sheet>
      <CardFormSheet {...cardForm.sheetProps} onSaved={payment.selectNewCard} />
    </>
  )
}
