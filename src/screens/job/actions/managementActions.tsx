import Ban from "lucide-react-native/icons/ban"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CalendarX from "lucide-react-native/icons/calendar-x"
import CircleX from "lucide-react-native/icons/circle-x"
import Pencil from "lucide-react-native/icons/pencil"
import Siren from "lucide-react-native/icons/siren"
import Star from "lucide-react-native/icons/star"
import Truck from "lucide-react-native/icons/truck"
import UserMinus from "lucide-react-native/icons/user-minus"
import Wrench from "lucide-react-native/icons/wrench"
import {
  useCancelJob,
  useCloseUnrepaired,
  useRequestReassignment,
  useRequestReschedule,
  useUnassignVendor,
} from "services/api/jobActions"
import { useWaivePayment } from "services/api/payments"
import { findAppointment } from "utils/findAppointment"
import MissedVisitSheet from "../components/MissedVisitSheet/MissedVisitSheet"
import RatingSheet from "../components/RatingSheet/RatingSheet"
import UrgencySheet from "../components/UrgencySheet/UrgencySheet"
import { createReasonSheet } from "./createReasonSheet"
import type { ActionGroup } from "./types"

/** The actions that edit, assign, reschedule, rate or close a job. */
export const MANAGEMENT_ACTIONS = {
  update_request: {
    getControls: ({ job, t, navigation }) => [
      {
        label: t("menu.update_request"),
        menu: { icon: Pencil },
        onPress: () => navigation.navigate("EditRequest", { jobId: job.id }),
      },
    ],
  },
  assign_vendor: {
    getControls: ({ job, t, navigation }) => [
      {
        label: t("actions.assignVendor"),
        footer: { tab: "quote" },
        onPress: () => navigation.navigate("AssignVendor", { jobId: job.id }),
      },
    ],
  },
  unassign_vendor: {
    Sheet: createReasonSheet({
      textKey: "reasons.unassign_vendor",
      useMutation: useUnassignVendor,
      buildBody: (reason) => ({ reason }),
    }),
    getControls: ({ job, t, navigation }) => [
      {
        label: t("coordinator:assign.reassignTitle"),
        menu: { icon: Truck },
        onPress: () =>
          navigation.navigate("AssignVendor", { jobId: job.id }, { pop: true }),
      },
      {
        label: t("menu.unassign_vendor"),
        menu: { icon: UserMinus, isDestructive: true },
      },
    ],
  },
  request_reassignment: {
    Sheet: createReasonSheet({
      textKey: "reasons.request_reassignment",
      useMutation: useRequestReassignment,
      buildBody: (reason, { vendorId }) => ({
        reason,
        expectedValues: { vendorId },
      }),
    }),
    getControls: ({ job, t }) => [
      {
        label: t("menu.request_reassignment"),
        menu: { icon: Truck },
        footer: job.isVendorUnresponsive ? {} : undefined,
      },
    ],
  },
  change_urgency: {
    Sheet: UrgencySheet,
    getControls: ({ t }) => [
      { label: t("menu.change_urgency"), menu: { icon: Siren } },
    ],
  },
  request_reschedule: {
    Sheet: createReasonSheet({
      textKey: "reasons.request_reschedule",
      vendorTextKey: "vendorReschedule",
      useMutation: useRequestReschedule,
      buildBody(reason, job) {
        const appointment =
          findAppointment(job, "booked") ?? findAppointment(job, "offered")
        return { reason, appointmentId: appointment?.id }
      },
    }),
    getControls: ({ t }) => [
      { label: t("menu.request_reschedule"), menu: { icon: CalendarClock } },
    ],
  },
  report_missed_visit: {
    Sheet: MissedVisitSheet,
    getControls: ({ role, t }) => [
      {
        label: t("menu.report_missed_visit"),
        menu: { icon: CalendarX },
        footer: role === "vendor" ? undefined : { tab: "schedule" },
      },
    ],
  },
  rate_vendor: {
    Sheet: RatingSheet,
    getControls: ({ t }) => [
      { label: t("menu.rate_vendor"), menu: { icon: Star } },
    ],
  },
  close_unrepaired: {
    Sheet: createReasonSheet({
      textKey: "reasons.close_unrepaired",
      useMutation: useCloseUnrepaired,
      buildBody: (reason) => ({ reason }),
    }),
    getControls: ({ t }) => [
      {
        label: t("menu.close_unrepaired"),
        menu: { icon: Wrench, isDestructive: true },
      },
    ],
  },
  waive_payment: {
    Sheet: createReasonSheet({
      textKey: "reasons.waive_payment",
      useMutation: useWaivePayment,
      buildBody: (note) => ({ note }),
    }),
    getControls: ({ t }) => [
      {
        label: t("menu.waive_payment"),
        menu: { icon: Ban, isDestructive: true },
      },
    ],
  },
  cancel_job: {
    Sheet: createReasonSheet({
      textKey: "reasons.cancel_job",
      useMutation: useCancelJob,
      buildBody: (reason) => ({ reason }),
    }),
    getControls: ({ t }) => [
      {
        label: t("menu.cancel_job"),
        menu: { icon: CircleX, isDestructive: true },
      },
    ],
  },
} satisfies ActionGroup
