import PaySheet from "components/PaySheet/PaySheet"
import RecordPaymentSheet from "components/RecordPaymentSheet/RecordPaymentSheet"
import WithdrawNoticeSheet from "components/WithdrawNoticeSheet/WithdrawNoticeSheet"
import Banknote from "lucide-react-native/icons/banknote"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { JobDetail } from "services/api/jobs"
import { useReversePayment } from "services/api/payments"
import { formatMoney } from "utils/numberFormat"
import { buildTabLink } from "./buildTabLink"
import { createReasonSheet } from "./createReasonSheet"
import type { ActionGroup } from "./types"

function getPaymentNotice(job: JobDetail) {
  return job.invoices[0]?.paymentNotice
}

/** The actions that pay an approved invoice, or undo a check or transfer. */
export const PAYMENT_ACTIONS = {
  pay_invoice: {
    Sheet: ({ job, visibility }) => <PaySheet {...visibility} jobId={job.id} />,
    getControls(context) {
      const { job, tab, t } = context
      if (tab !== "invoice") return [buildTabLink(context, "invoice")]
      const amount = formatMoney(job.amount ?? 0, job.currency)
      const label = job.invoices[0]?.pendingPayment
        ? t("pendingPayment.action")
        : t("actions.pay", { amount })
      return [{ label, footer: { tab: "invoice" } }]
    },
  },
  send_payment_notice: {
    Sheet: ({ job, visibility }) => (
      <PaySheet {...visibility} jobId={job.id} initialMethod="manual" />
    ),
    getControls: ({ job, t }) =>
      job.invoices[0]?.pendingPayment
        ? []
        : [{ label: t("menu.send_payment_notice"), menu: { icon: Banknote } }],
  },
  record_payment: {
    Sheet: ({ job, visibility }) =>
      job.invoices[0] && (
        <RecordPaymentSheet
          {...visibility}
          jobId={job.id}
          invoice={job.invoices[0]}
          currency={job.currency}
        />
      ),
    getControls({ job, role, t }) {
      if (getPaymentNotice(job)) {
        return [
          {
            label: t("actions.received"),
            footer: {
              tab: "invoice",
              secondaryAction: "withdraw_payment_notice",
            },
          },
        ]
      }
      return [
        {
          label: t("menu.record_payment"),
          menu: { icon: Banknote },
          footer: { tab: "invoice" },
          variant: role === "vendor" ? "secondary" : "primary",
        },
      ]
    },
  },
  withdraw_payment_notice: {
    Sheet({ job, latestJob, visibility }) {
      const notice = getPaymentNotice(latestJob) ?? getPaymentNotice(job)
      return (
        notice && (
          <WithdrawNoticeSheet {...visibility} jobId={job.id} notice={notice} />
        )
      )
    },
    getControls: ({ job, t }) => [
      job.allowedActions.includes("record_payment")
        ? { label: t("actions.notReceived") }
        : { label: t("menu.withdraw_payment_notice"), menu: { icon: Undo2 } },
    ],
  },
  reverse_payment: {
    Sheet: createReasonSheet({
      textKey: "reasons.reverse_payment",
      useMutation: useReversePayment,
      buildBody: (reason, job) => ({
        reason,
        expectedValues: { paidAt: job.invoices[0]?.paidAt },
      }),
    }),
    getControls: ({ t }) => [
      {
        label: t("menu.reverse_payment"),
        menu: { icon: Undo2, isDestructive: true },
      },
    ],
  },
} satisfies ActionGroup
