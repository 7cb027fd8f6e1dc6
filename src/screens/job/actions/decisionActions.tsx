import { useDecideCompletion, useDecideInvoice } from "services/api/jobActions"
import { formatMoney } from "utils/numberFormat"
import ApproveInvoiceSheet from "../components/ApproveInvoiceSheet/ApproveInvoiceSheet"
import DeclineQuoteSheet from "../components/DeclineQuoteSheet/DeclineQuoteSheet"
import { listAuditFindings } from "../pricedDocumentWarnings"
import type { JobTab } from "../routes"
import { announceSuccess } from "./announceSuccess"
import { buildTabLink } from "./buildTabLink"
import { createReasonSheet } from "./createReasonSheet"
import type { ActionContext, ActionControl, ActionGroup } from "./types"

/** Shows beside Approve on `subjectTab`, or alone for a user who cannot approve. */
function buildObjection(
  { tab }: ActionContext,
  subjectTab: JobTab
): Pick<ActionControl, "footer" | "variant"> {
  return {
    variant: "secondary",
    footer: tab === subjectTab ? { tab } : undefined,
  }
}

/** The restaurant's decisions on a vendor's quote, slots, work and invoice. */
export const DECISION_ACTIONS = {
  approve_quote: {
    getControls(context) {
      const { job, tab, t } = context
      if (tab !== "quote") return [buildTabLink(context, "quote")]
      const { decideQuote } = context.mutations
      const [quote] = job.quotes
      if (!quote) return []
      const amount = formatMoney(quote.total, job.currency)
      return [
        {
          label: t("actions.approve", { amount }),
          footer: { tab: "quote", secondaryAction: "decline_quote" },
          isLoading: decideQuote.isPending,
          onPress: () =>
            decideQuote.mutate(
              { quoteId: quote.id, decision: "approve" },
              announceSuccess(t("quote.approved"))
            ),
        },
      ]
    },
  },
  decline_quote: {
    Sheet: DeclineQuoteSheet,
    getControls: (context) => [
      {
        label: context.t("actions.decline"),
        ...buildObjection(context, "quote"),
      },
    ],
  },
  confirm_completion: {
    Sheet: createReasonSheet({
      textKey: "reasons.confirm_completion",
      useMutation: useDecideCompletion,
      buildBody: (reason) => ({ decision: "confirm" as const, reason }),
    }),
    getControls: ({ role, t, mutations: { decideCompletion }, openSheet }) => [
      {
        label: t("actions.confirmWork"),
        footer: { tab: "schedule", secondaryAction: "reject_completion" },
        isLoading: decideCompletion.isPending,
        onPress() {
          // A coordinator confirms for the restaurant, which requires a reason.
          if (role === "coordinator") return openSheet("confirm_completion")
          decideCompletion.mutate(
            { decision: "confirm" },
            announceSuccess(t("reasons.confirm_completion.done"))
          )
        },
      },
    ],
  },
  reject_completion: {
    Sheet: createReasonSheet({
      textKey: "reasons.reject_completion",
      useMutation: useDecideCompletion,
      buildBody: (reason) => ({ decision: "reject" as const, reason }),
    }),
    getControls: ({ t }) => [{ label: t("actions.notFixed") }],
  },
  confirm_slot: {
    getControls(context) {
      const { job, tab, selectedSlot, t, mutations } = context
      if (tab !== "schedule") return [buildTabLink(context, "schedule")]
      return [
        {
          label: t("actions.confirmVisit"),
          footer: {
            tab: "schedule",
            isSubjectSelected: selectedSlot !== undefined,
            // "None work" would also cancel a visit that is already booked.
            secondaryAction: job.visitStart ? undefined : "request_reschedule",
            secondaryLabel: t("actions.noneWork"),
          },
          isDisabled: !selectedSlot,
          isLoading: mutations.confirmSlot.isPending,
          onPress: () =>
            selectedSlot &&
            mutations.confirmSlot.mutate(
              { appointmentId: selectedSlot.id },
              announceSuccess(t("schedule.confirmed"))
            ),
        },
      ]
    },
  },
  approve_invoice: {
    Sheet: ({ job, ...props }) =>
      job.invoices[0] && (
        <ApproveInvoiceSheet {...props} job={job} invoice={job.invoices[0]} />
      ),
    getControls(context) {
      const { job, tab, role, t, openSheet } = context
      if (tab !== "invoice") return [buildTabLink(context, "invoice")]
      const { decideInvoice } = context.mutations
      const [invoice] = job.invoices
      if (!invoice) return []
      const amount = formatMoney(invoice.total, job.currency)
      return [
        {
          label: t("actions.approve", { amount }),
          footer: { tab: "invoice", secondaryAction: "dispute_invoice" },
          variant: invoice.status === "disputed" ? "secondary" : "primary",
          isLoading: decideInvoice.isPending,
          onPress() {
            const findings = listAuditFindings(invoice, job.currency)
            const isNoteRequired = invoice.isFlagged || role === "coordinator"
            if (isNoteRequired || findings.length > 0)
              return openSheet("approve_invoice")
            decideInvoice.mutate(
              { invoiceId: invoice.id, decision: "approve" },
              announceSuccess(t("approval.done"))
            )
          },
        },
      ]
    },
  },
  dispute_invoice: {
    Sheet: createReasonSheet({
      textKey: "reasons.dispute_invoice",
      useMutation: useDecideInvoice,
      buildBody: (note, { invoices: [invoice] }) =>
        invoice && {
          invoiceId: invoice.id,
          decision: "dispute" as const,
          note,
        },
    }),
    getControls: (context) => [
      {
        label: context.t("actions.dispute"),
        ...buildObjection(context, "invoice"),
      },
    ],
  },
} satisfies ActionGroup
