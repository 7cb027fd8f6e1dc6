import { useTranslation } from "react-i18next"
import type { ActionButtonsProps } from "components/ActionButtons/ActionButtons"
import type { ButtonProps } from "components/Button/Button"
import {
  useConfirmSlot,
  useDecideCompletion,
  useDecideInvoice,
  useDecideQuote,
} from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { showToast } from "services/toast/toast"
import { formatMoney } from "utils/numberFormat"
import { listAuditFindings } from "../pricedDocumentWarnings"
import type { JobSheets, ReasonAction } from "./useJobSheets"

type Decision =
  "approve_quote" | "confirm_slot" | "confirm_completion" | "approve_invoice"

function announceSuccess(message: string): { onSuccess: () => void } {
  return { onSuccess: () => showToast({ message, tone: "success" }) }
}

/** The accepting and refusing buttons of each decision. */
export function useDecisionButtons(
  job: JobDetail,
  sheets: JobSheets,
  selectedSlot: Schemas["Appointment"] | undefined
): Record<Decision, ActionButtonsProps> {
  const { t } = useTranslation("job")
  const { role } = useCurrentUser()
  const decideQuote = useDecideQuote(job.id)
  const confirmSlot = useConfirmSlot(job.id)
  const decideCompletion = useDecideCompletion(job.id)
  const decideInvoice = useDecideInvoice(job.id)
  const [quote] = job.quotes
  const [invoice] = job.invoices

  function buildRejectionButton(
    action: ReasonAction,
    label: string
  ): ButtonProps | undefined {
    return job.allowedActions.includes(action)
      ? { label, onPress: () => sheets.open(action) }
      : undefined
  }

  function handleConfirmCompletion() {
    // A coordinator confirms for the restaurant and must say why.
    if (role === "coordinator") return sheets.open("confirm_completion")
    decideCompletion.mutate(
      { decision: "confirm" },
      announceSuccess(t("reasons.confirm_completion.done"))
    )
  }

  function handleApproveInvoice({ id, isFlagged, audit }: Schemas["Invoice"]) {
    if (isFlagged || listAuditFindings(audit, job.currency).length > 0)
      return sheets.open("approve_invoice")
    decideInvoice.mutate(
      { invoiceId: id, decision: "approve" },
      announceSuccess(t("approval.done"))
    )
  }

  return {
    approve_quote: {
      secondary: buildRejectionButton("decline_quote", t("actions.decline")),
      primary: quote && {
        label: t("actions.approve", {
          amount: formatMoney(quote.total, job.currency),
        }),
        isLoading: decideQuote.isPending,
        onPress: () =>
          decideQuote.mutate(
            { quoteId: quote.id, decision: "approve" },
            announceSuccess(t("quote.approved"))
          ),
      },
    },
    confirm_slot: {
      // "None work" would also give up a visit that is already booked.
      secondary: job.visitStart
        ? undefined
        : buildRejectionButton("request_reschedule", t("actions.noneWork")),
      primary: {
        label: t("actions.confirmVisit"),
        isDisabled: !selectedSlot,
        isLoading: confirmSlot.isPending,
        onPress: () =>
          selectedSlot &&
          confirmSlot.mutate(
            { appointmentId: selectedSlot.id },
            announceSuccess(t("schedule.confirmed"))
          ),
      },
    },
    confirm_completion: {
      secondary: buildRejectionButton(
        "reject_completion",
        t("actions.notFixed")
      ),
      primary: {
        label: t("actions.confirmWork"),
        isLoading: decideCompletion.isPending,
        onPress: handleConfirmCompletion,
      },
    },
    approve_invoice: {
      secondary: buildRejectionButton("dispute_invoice", t("actions.dispute")),
      primary: invoice && {
        label: t("actions.approve", {
          amount: formatMoney(invoice.total, job.currency),
        }),
        variant: invoice.status === "disputed" ? "secondary" : "primary",
        isLoading: decideInvoice.isPending,
        onPress: () => handleApproveInvoice(invoice),
      },
    },
  }
}
