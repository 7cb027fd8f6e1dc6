import type { ButtonProps } from "components/Button/Button"
import CardFormSheet from "components/CardFormSheet/CardFormSheet"
import CardOptions, {
  CARD_OPTION_HEIGHT,
} from "components/CardOptions/CardOptions"
import PaymentMethodControl from "components/PaymentMethodControl/PaymentMethodControl"
import PaymentNoticeFields from "components/PaymentNoticeFields/PaymentNoticeFields"
import { usePaymentNoticeForm } from "components/PaymentNoticeFields/usePaymentNoticeForm"
import QueryFallback from "components/QueryFallback/QueryFallback"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useCardFormSheet } from "hooks/useCardFormSheet"
import { usePermission } from "hooks/usePermission"
import { useRetainedState } from "hooks/useRetainedState"
import { useTranslation } from "react-i18next"
import { isSettled } from "services/api/invoiceBatch"
import type { PayableVendor } from "services/api/payables"
import InvoiceBatchSheet from "../../../components/InvoiceBatchSheet/InvoiceBatchSheet"
import { formatTotal } from "../../../formatTotal"
import InvoiceChecklist from "../InvoiceChecklist/InvoiceChecklist"
import { useVendorPayment } from "./useVendorPayment"

type Props = Required<SheetVisibilityProps> & {
  vendor: PayableVendor
  currency: string
}

/** Pays several invoices of `vendor` by card, or notes one check or transfer for them. */
export default function VendorPaySheet({
  vendor,
  currency,
  isOpen,
  onClose,
  onDismissed,
}: Props) {
  const { t } = useTranslation(["invoiceBatch", "payments", "paymentNotices"])
  const canAddCard = usePermission("manage_cards")
  const payment = useVendorPayment(vendor)
  const [unsentReference, setUnsentReference] = useRetainedState(
    `reference:${vendor.vendorId}`,
    ""
  )
  const noticeForm = usePaymentNoticeForm(unsentReference)
  const cardForm = useCardFormSheet({
    isOpen,
    onClose,
    onDismissed: handleDismissed,
  })
  const { batch, cards, invoices, method, selectedCard, selectedInvoices } =
    payment

  function handleDismissed() {
    const isNoticeSent =
      batch.action?.kind === "notice" && batch.items.every(isSettled)
    setUnsentReference(isNoticeSent ? "" : noticeForm.getValues("reference"))
    onDismissed()
  }

  function getSubmitButton(): ButtonProps | undefined {
    if (!invoices) return undefined
    const amount = formatTotal(selectedInvoices, currency)
    const submitProps = {
      isIrreversible: true,
      isDisabled: selectedInvoices.length === 0,
    }
    if (method === "manual") {
      return {
        ...submitProps,
        label: t("paymentNotices:form.submit", { amount }),
        onPress: noticeForm.handleSubmit(({ reference }) =>
          payment.startBatch({ kind: "notice", reference })
        ),
      }
    }
    if (selectedCard) {
      return {
        ...submitProps,
        label: t("payments:pay.submit", { amount }),
        onPress: () =>
          payment.startBatch({ kind: "card", cardId: selectedCard.id }),
      }
    }
    return cards.data && canAddCard
      ? { label: t("payments:card.add"), onPress: cardForm.open }
      : undefined
  }

  function renderMethodFields() {
    if (method === "manual") {
      return (
        <PaymentNoticeFields
          control={noticeForm.control}
          instructions={vendor.paymentInstructions}
        />
      )
    }
    if (!cards.data) {
      return (
        <QueryFallback
          isCompact
          query={cards}
          skeleton={<SkeletonCards count={1} height={CARD_OPTION_HEIGHT} />}
        />
      )
    }
    return (
      <CardOptions
        cards={cards.data}
        selectedCardId={selectedCard?.id}
        isLocked={false}
        onSelect={payment.selectCard}
        onAdd={canAddCard ? cardForm.open : undefined}
      />
    )
  }

  return (
    <>
      <InvoiceBatchSheet
        {...cardForm.parentSheetProps}
        batch={batch}
        currency={currency}
        title={t("payments:pay.title", { vendor: vendor.vendorName })}
        headerContent={
          payment.hasGateway && (
            <PaymentMethodControl
              value={method}
              onChange={payment.selectMethod}
            />
          )
        }
        isOnlineOnly
        primary={getSubmitButton()}
        changeMethodButton={{
          label: t("card.changeMethod"),
          onPress: payment.resetBatch,
        }}
      >
        {renderMethodFields()}
        {invoices ? (
          <InvoiceChecklist
            invoices={invoices}
            selectableIds={payment.selectableIds}
            selection={payment.selection}
          />
        ) : (
          <QueryFallback
            isCompact
            query={payment.invoicesQuery}
            skeleton={<SkeletonRows count={3} />}
          />
        )}
      </InvoiceBatchSheet>
      <CardFormSheet {...cardForm.sheetProps} onSaved={payment.selectNewCard} />
    </>
  )
}
