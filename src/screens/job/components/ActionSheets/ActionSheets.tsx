import PaySheet from "components/PaySheet/PaySheet"
import {
  useCancelJob,
  useCloseUnrepaired,
  useDecideCompletion,
  useDecideInvoice,
  useDecideQuote,
  useRequestReschedule,
  useUnassignVendor,
} from "services/api/jobActions"
import { useRecordPayment, useWaivePayment } from "services/api/payments"
import { INLINE_ERROR } from "../../bindSheetAction"
import type { JobSheets } from "../../hooks/useJobSheets"
import ActionReasonSheet from "../ActionReasonSheet/ActionReasonSheet"
import ApproveInvoiceSheet from "../ApproveInvoiceSheet/ApproveInvoiceSheet"
import MissedVisitSheet from "../MissedVisitSheet/MissedVisitSheet"
import RatingSheet from "../RatingSheet/RatingSheet"
import UrgencySheet from "../UrgencySheet/UrgencySheet"

const MAX_PAYMENT_REFERENCE_LENGTH = 200

type Props = { sheets: JobSheets }

export default function ActionSheets({ sheets }: Props) {
  const { job } = sheets
  const [quote] = job.quotes
  const [invoice] = job.invoices
  const bookedVisit = job.appointments.find(({ stage }) => stage === "booked")
  const offeredSlot = job.appointments.find(({ stage }) => stage === "offered")

  const cancelJob = useCancelJob(job.id, INLINE_ERROR)
  const unassignVendor = useUnassignVendor(job.id, INLINE_ERROR)
  const decideQuote = useDecideQuote(job.id, INLINE_ERROR)
  const requestReschedule = useRequestReschedule(job.id, INLINE_ERROR)
  const decideCompletion = useDecideCompletion(job.id, INLINE_ERROR)
  const closeUnrepaired = useCloseUnrepaired(job.id, INLINE_ERROR)
  const decideInvoice = useDecideInvoice(job.id, INLINE_ERROR)
  const recordPayment = useRecordPayment(job.id, INLINE_ERROR)
  const waivePayment = useWaivePayment(job.id, INLINE_ERROR)

  return (
    <>
      <UrgencySheet sheets={sheets} />
      <RatingSheet sheets={sheets} />
      <ActionReasonSheet
        sheets={sheets}
        action="cancel_job"
        mutation={cancelJob}
        buildBody={(reason) => ({ reason })}
      />
      <ActionReasonSheet
        sheets={sheets}
        action="unassign_vendor"
        mutation={unassignVendor}
        buildBody={(reason) => ({ reason })}
      />
      {quote && (
        <ActionReasonSheet
          sheets={sheets}
          action="decline_quote"
          mutation={decideQuote}
          buildBody={(reason) => ({
            quoteId: quote.id,
            decision: "decline" as const,
            reason,
          })}
        />
      )}
      <ActionReasonSheet
        sheets={sheets}
        action="request_reschedule"
        mutation={requestReschedule}
        buildBody={(reason) => ({
          reason,
          appointmentId: (bookedVisit ?? offeredSlot)?.id,
        })}
      />
      {bookedVisit && <MissedVisitSheet sheets={sheets} visit={bookedVisit} />}
      <ActionReasonSheet
        sheets={sheets}
        action="confirm_completion"
        mutation={decideCompletion}
        buildBody={(reason) => ({ decision: "confirm" as const, reason })}
      />
      <ActionReasonSheet
        sheets={sheets}
        action="reject_completion"
        mutation={decideCompletion}
        buildBody={(reason) => ({ decision: "reject" as const, reason })}
      />
      <ActionReasonSheet
        sheets={sheets}
        action="close_unrepaired"
        mutation={closeUnrepaired}
        buildBody={(reason) => ({ reason })}
      />
      <ActionReasonSheet
        sheets={sheets}
        action="waive_payment"
        mutation={waivePayment}
        buildBody={(note) => ({ note })}
      />
      {invoice && (
        <>
          <ApproveInvoiceSheet sheets={sheets} invoice={invoice} />
          <ActionReasonSheet
            sheets={sheets}
            action="dispute_invoice"
            mutation={decideInvoice}
            buildBody={(note) => ({
              invoiceId: invoice.id,
              decision: "dispute" as const,
              note,
            })}
          />
          <ActionReasonSheet
            sheets={sheets}
            action="record_payment"
            mutation={recordPayment}
            maxLength={MAX_PAYMENT_REFERENCE_LENGTH}
            buildBody={(reference) => ({ reference })}
          />
          <PaySheet
            jobId={job.id}
            isOpen={sheets.openName === "pay_invoice"}
            onClose={sheets.close}
          />
        </>
      )}
    </>
  )
}
