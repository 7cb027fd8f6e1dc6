import CallOutSheet from "components/CallOutSheet/CallOutSheet"
import StartVisitSheet from "components/StartVisitSheet/StartVisitSheet"
import { isFuture } from "date-fns/isFuture"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import Check from "lucide-react-native/icons/check"
import CircleX from "lucide-react-native/icons/circle-x"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import Play from "lucide-react-native/icons/play"
import Receipt from "lucide-react-native/icons/receipt"
import Search from "lucide-react-native/icons/search"
import Siren from "lucide-react-native/icons/siren"
import Timer from "lucide-react-native/icons/timer"
import type { JobDetail } from "services/api/jobs"
import { formatDateTime } from "utils/dateFormat"
import { findAppointment } from "utils/findAppointment"
import { findApprovedCallOut } from "utils/quotes"
import RejectAssignmentSheet from "../components/RejectAssignmentSheet/RejectAssignmentSheet"
import type { ActionGroup } from "./types"

/** The vendor has no footer while the restaurant checks the work or the invoice. */
function isUnderReview({ status, workFinishedAt }: JobDetail): boolean {
  if (status === "in_progress") return Boolean(workFinishedAt)
  return status === "invoiced"
}

function getQuoteLabelKey(job: JobDetail) {
  const statuses = job.quotes.map((quote) => quote.status)
  const isRevision = statuses.includes("pending")
  if (findApprovedCallOut(job))
    return isRevision ? "reviseQuote" : "quoteRepair"
  if (statuses.includes("approved")) return "writeChangeOrder"
  return isRevision ? "reviseQuote" : "writeQuote"
}

function getQuoteAlternative(job: JobDetail) {
  if (job.allowedActions.includes("send_call_out")) return "send_call_out"
  return findAppointment(job, "offered") ? undefined : "propose_slots"
}

/** The actions that only a vendor takes. */
export const VENDOR_ACTIONS = {
  accept_assignment: {
    getControls: ({ job, t, mutations: { acceptAssignment }, openSheet }) => [
      {
        label: t("vendor:actions.accept"),
        menu: { icon: Check },
        footer: { secondaryAction: "reject_assignment" },
        isLoading: acceptAssignment.isPending,
        onPress:
          job.urgency === "emergency"
            ? () => openSheet("send_call_out")
            : acceptAssignment.acceptJob,
      },
    ],
  },
  start_visit: {
    Sheet: ({ job, visibility }) => (
      <StartVisitSheet {...visibility} subject={job} />
    ),
    getControls({ job, t, mutations: { startVisit }, openSheet }) {
      const visit = findAppointment(job, "booked")
      const secondaryAction = job.expectedArrivalAt
        ? "send_arrival_estimate"
        : undefined
      return [
        {
          label: t(`vendor:actions.${visit ? "startVisit" : "startReturn"}`),
          menu: { icon: Play },
          footer:
            visit && !isUnderReview(job) ? { secondaryAction } : undefined,
          isEnabledOffline: true,
          isIrreversible: true,
          onPress() {
            if (!visit || isFuture(visit.earlyUntil)) openSheet("start_visit")
            else startVisit(job)
          },
        },
      ]
    },
  },
  finish_visit: {
    getControls: ({ job, t, navigation }) => [
      {
        label: t("vendor:actions.finishVisit"),
        menu: { icon: ClipboardCheck },
        footer: { secondaryAction: "submit_quote" },
        isEnabledOffline: true,
        onPress: () => navigation.navigate("FinishVisit", { jobId: job.id }),
      },
    ],
  },
  send_call_out: {
    Sheet: ({ latestJob: job, visibility }) => (
      <CallOutSheet
        {...visibility}
        jobId={job.id}
        timeZone={job.location.timezone}
        currency={job.currency}
        isAccepted={job.acceptedAt !== null}
        isEmergency={job.urgency === "emergency"}
      />
    ),
    getControls({ job, t }) {
      // For an unaccepted emergency, the control of accept_assignment opens the sheet.
      if (!job.acceptedAt) return []
      if (job.urgency !== "emergency") {
        return [{ label: t("vendor:actions.diagnose"), menu: { icon: Search } }]
      }
      return [
        {
          label: t("vendor:actions.sendCallOut"),
          menu: { icon: Siren },
          footer: { secondaryAction: "submit_quote" },
        },
      ]
    },
  },
  submit_quote: {
    getControls({ job, t, navigation }) {
      const labelKey = getQuoteLabelKey(job)
      return [
        {
          label: t(`vendor:actions.${labelKey}`),
          menu: { icon: FilePenLine },
          footer:
            job.nextStep === "submit_quote"
              ? { secondaryAction: getQuoteAlternative(job) }
              : undefined,
          isEnabledOffline: true,
          onPress: () => navigation.navigate("QuoteEditor", { jobId: job.id }),
        },
      ]
    },
  },
  propose_slots: {
    getControls({ job, t, navigation }) {
      const appointment =
        findAppointment(job, "booked") ?? findAppointment(job, "offered")
      return [
        {
          label: t(
            `vendor:actions.${appointment ? "offerOtherSlots" : "offerSlots"}`
          ),
          menu: { icon: CalendarPlus },
          footer:
            appointment || isUnderReview(job)
              ? undefined
              : { secondaryAction: "start_visit" },
          isEnabledOffline: true,
          onPress: () => navigation.navigate("OfferSlots", { jobId: job.id }),
        },
      ]
    },
  },
  submit_invoice: {
    getControls: ({ job, t, navigation }) => [
      {
        label: t(
          `vendor:actions.${job.invoices[0] ? "reviseInvoice" : "writeInvoice"}`
        ),
        menu: { icon: Receipt },
        footer: isUnderReview(job) ? undefined : {},
        isEnabledOffline: true,
        onPress: () => navigation.navigate("InvoiceEditor", { jobId: job.id }),
      },
    ],
  },
  correct_visit_time: {
    getControls: ({ job, t, navigation }) =>
      job.appointments
        .filter(({ stage }) => stage === "finished")
        .map((visit) => ({
          label: t("vendor:actions.correctTime"),
          menu: {
            icon: Timer,
            subtitle: formatDateTime(
              visit.startedAt ?? visit.start,
              job.location.timezone
            ),
          },
          isEnabledOffline: true,
          onPress: () =>
            navigation.navigate("VisitTime", {
              jobId: job.id,
              appointmentId: visit.id,
            }),
        })),
  },
  reject_assignment: {
    Sheet: RejectAssignmentSheet,
    getControls: ({ t }) => [
      {
        label: t("vendor:actions.reject"),
        menu: { icon: CircleX, isDestructive: true },
      },
    ],
  },
} satisfies ActionGroup
