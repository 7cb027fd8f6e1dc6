"""The job state machine."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass

from django_stubs_ext import StrOrPromise

from apps.common.permissions import Permission
from apps.jobs.enums import UNSTARTED_STATUSES, JobAction, JobEventKind
from apps.jobs.enums import JobStatus as Status
from apps.jobs.workflow import conditions
from apps.jobs.workflow.state import JobState


@dataclass(frozen=True)
class Transition:
    # None for an action that only the system performs.
    permission: Permission | None
    # Maps each status that allows the action to the status that follows it.
    targets: Mapping[str, Status]
    event_kind: JobEventKind
    requires: Sequence[conditions.Condition] = ()
    # Narrows `permission`. Unlike `requires`, it is checked before the status.
    permission_condition: Callable[[JobState], bool] | None = None
    # The error for a status that `targets` lacks.
    wrong_status_code: str = conditions.WRONG_STATUS_CODE
    wrong_status_message: StrOrPromise = conditions.WRONG_STATUS_MESSAGE


def _change_status(*sources: Status, to: Status) -> dict[str, Status]:
    return dict.fromkeys(sources, to)


def _keep_status(*statuses: Status) -> dict[str, Status]:
    return {status: status for status in statuses}


QUOTING = (Status.ASSIGNED, Status.QUOTED)
AWAITING_VISIT = (Status.QUOTE_APPROVED, Status.SCHEDULED)
WORK_APPROVED = (*AWAITING_VISIT, Status.IN_PROGRESS)
INVOICING = (Status.COMPLETED, Status.INVOICED, Status.DISPUTED)

TRANSITIONS: dict[JobAction, Transition] = {
    JobAction.UPDATE_REQUEST: Transition(
        permission=Permission.REQUEST_WORK,
        targets=_keep_status(Status.SUBMITTED),
        event_kind=JobEventKind.REQUEST_UPDATED,
    ),
    JobAction.CHANGE_URGENCY: Transition(
        permission=Permission.REQUEST_WORK,
        targets=_keep_status(*UNSTARTED_STATUSES, Status.IN_PROGRESS),
        event_kind=JobEventKind.URGENCY_CHANGED,
    ),
    JobAction.ASSIGN_VENDOR: Transition(
        permission=Permission.DISPATCH_JOBS,
        targets=_change_status(Status.SUBMITTED, to=Status.ASSIGNED),
        event_kind=JobEventKind.VENDOR_ASSIGNED,
    ),
    JobAction.ACCEPT_ASSIGNMENT: Transition(
        permission=Permission.DECIDE_ASSIGNMENTS,
        targets=_keep_status(Status.ASSIGNED),
        event_kind=JobEventKind.ASSIGNMENT_ACCEPTED,
        requires=[conditions.IS_UNACCEPTED, conditions.IS_BEFORE_DEADLINE],
    ),
    JobAction.REJECT_ASSIGNMENT: Transition(
        permission=Permission.DECIDE_ASSIGNMENTS,
        targets=_change_status(*QUOTING, *AWAITING_VISIT, to=Status.SUBMITTED),
        event_kind=JobEventKind.ASSIGNMENT_REJECTED,
    ),
    JobAction.UNASSIGN_VENDOR: Transition(
        permission=Permission.DISPATCH_JOBS,
        targets=_change_status(*QUOTING, *AWAITING_VISIT, to=Status.SUBMITTED),
        event_kind=JobEventKind.VENDOR_UNASSIGNED,
    ),
    JobAction.REQUEST_REASSIGNMENT: Transition(
        permission=Permission.REVIEW_WORK,
        targets=_change_status(*QUOTING, to=Status.SUBMITTED),
        event_kind=JobEventKind.REASSIGNMENT_REQUESTED,
        requires=[conditions.CAN_USER_REQUEST_REASSIGNMENT],
    ),
    JobAction.EXPIRE_ASSIGNMENT: Transition(
        permission=None,
        targets=_change_status(Status.ASSIGNED, to=Status.SUBMITTED),
        event_kind=JobEventKind.ASSIGNMENT_EXPIRED,
        requires=[conditions.IS_UNACCEPTED, conditions.IS_PAST_DEADLINE],
    ),
    JobAction.ASSIGN_TECHNICIAN: Transition(
        permission=Permission.ASSIGN_TECHNICIANS,
        targets=_keep_status(*QUOTING, *WORK_APPROVED),
        event_kind=JobEventKind.TECHNICIAN_ASSIGNED,
    ),
    # Once work is approved, a further quote is a change order.
    JobAction.SUBMIT_QUOTE: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_change_status(*QUOTING, to=Status.QUOTED)
        | _keep_status(*WORK_APPROVED),
        event_kind=JobEventKind.QUOTE_SUBMITTED,
        requires=[conditions.IS_ACCEPTED],
    ),
    # Its service first applies ACCEPT_ASSIGNMENT to an unaccepted job.
    JobAction.SEND_CALL_OUT: Transition(
        permission=Permission.PERFORM_WORK,
        permission_condition=conditions.can_user_send_call_out,
        targets=_change_status(Status.ASSIGNED, to=Status.QUOTED),
        event_kind=JobEventKind.QUOTE_SUBMITTED,
        requires=[
            conditions.IS_CALL_OUT_JOB,
            conditions.IS_ACCEPTED_OR_BEFORE_DEADLINE,
        ],
        wrong_status_code=conditions.IS_CALL_OUT_JOB.code,
        wrong_status_message=conditions.IS_CALL_OUT_JOB.message,
    ),
    JobAction.APPROVE_QUOTE: Transition(
        permission=Permission.DECIDE_QUOTES,
        targets=_change_status(Status.QUOTED, to=Status.QUOTE_APPROVED)
        | _keep_status(*WORK_APPROVED, Status.COMPLETED),
        event_kind=JobEventKind.QUOTE_APPROVED,
        requires=[
            conditions.HAS_PENDING_QUOTE,
            conditions.IS_QUOTE_WITHIN_SPENDING_LIMIT,
        ],
    ),
    # Nested in SUBMIT_QUOTE or SEND_CALL_OUT.
    JobAction.AUTO_APPROVE_QUOTE: Transition(
        permission=None,
        targets=_change_status(Status.QUOTED, to=Status.QUOTE_APPROVED)
        | _keep_status(*WORK_APPROVED),
        event_kind=JobEventKind.QUOTE_AUTO_APPROVED,
        requires=[conditions.IS_QUOTE_WITHIN_APPROVAL_LIMIT],
    ),
    JobAction.DECLINE_QUOTE: Transition(
        permission=Permission.DECIDE_QUOTES,
        targets=_change_status(Status.QUOTED, to=Status.ASSIGNED)
        | _keep_status(*WORK_APPROVED, Status.COMPLETED),
        event_kind=JobEventKind.QUOTE_DECLINED,
        requires=[conditions.HAS_PENDING_QUOTE],
    ),
    JobAction.PROPOSE_SLOTS: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_keep_status(*QUOTING, *WORK_APPROVED),
        event_kind=JobEventKind.SLOTS_PROPOSED,
        requires=[conditions.IS_ACCEPTED],
    ),
    JobAction.CONFIRM_SLOT: Transition(
        permission=Permission.REQUEST_WORK,
        targets=_change_status(*AWAITING_VISIT, to=Status.SCHEDULED)
        | _keep_status(Status.IN_PROGRESS),
        event_kind=JobEventKind.SLOT_CONFIRMED,
        requires=[conditions.HAS_CONFIRMABLE_SLOT],
    ),
    JobAction.EXPIRE_SLOTS: Transition(
        permission=None,
        targets=_keep_status(*WORK_APPROVED),
        event_kind=JobEventKind.SLOTS_EXPIRED,
        requires=[conditions.HAS_ONLY_PAST_SLOTS],
    ),
    JobAction.REQUEST_RESCHEDULE: Transition(
        permission=Permission.RESCHEDULE_VISITS,
        targets=_change_status(*AWAITING_VISIT, to=Status.QUOTE_APPROVED)
        | _keep_status(Status.IN_PROGRESS),
        event_kind=JobEventKind.RESCHEDULE_REQUESTED,
        requires=[conditions.HAS_UNSTARTED_APPOINTMENT],
    ),
    JobAction.REPORT_MISSED_VISIT: Transition(
        permission=Permission.RESCHEDULE_VISITS,
        targets=_change_status(Status.SCHEDULED, to=Status.QUOTE_APPROVED)
        | _keep_status(Status.IN_PROGRESS),
        event_kind=JobEventKind.VISIT_MISSED,
        requires=[conditions.IS_VISIT_OVERDUE],
    ),
    JobAction.SEND_ARRIVAL_ESTIMATE: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_keep_status(Status.SCHEDULED, Status.IN_PROGRESS),
        event_kind=JobEventKind.ARRIVAL_ESTIMATE_SENT,
        requires=[conditions.HAS_NO_ACTIVE_VISIT, conditions.HAS_WORK_LEFT],
    ),
    JobAction.START_VISIT: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_change_status(*WORK_APPROVED, to=Status.IN_PROGRESS),
        event_kind=JobEventKind.VISIT_STARTED,
        requires=[
            conditions.HAS_BOOKING_OR_IS_RETURN,
            conditions.HAS_NO_ACTIVE_VISIT,
            conditions.HAS_WORK_LEFT,
        ],
    ),
    JobAction.FINISH_VISIT: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_keep_status(Status.IN_PROGRESS),
        event_kind=JobEventKind.WORK_FINISHED,
        requires=[conditions.HAS_ACTIVE_VISIT],
    ),
    JobAction.CORRECT_VISIT_TIME: Transition(
        permission=Permission.PERFORM_WORK,
        targets=_keep_status(Status.IN_PROGRESS, Status.COMPLETED, Status.DISPUTED),
        event_kind=JobEventKind.VISIT_TIME_CORRECTED,
        requires=[conditions.HAS_FINISHED_VISIT],
    ),
    JobAction.CONFIRM_COMPLETION: Transition(
        permission=Permission.REQUEST_WORK,
        targets=_change_status(Status.IN_PROGRESS, to=Status.COMPLETED),
        event_kind=JobEventKind.COMPLETION_CONFIRMED,
        requires=[conditions.IS_WORK_FINISHED],
    ),
    JobAction.CLOSE_UNREPAIRED: Transition(
        permission=Permission.MANAGE_JOBS,
        targets=_change_status(Status.IN_PROGRESS, to=Status.COMPLETED),
        event_kind=JobEventKind.CLOSED_UNREPAIRED,
    ),
    JobAction.REJECT_COMPLETION: Transition(
        permission=Permission.REVIEW_WORK,
        targets=_keep_status(Status.IN_PROGRESS),
        event_kind=JobEventKind.COMPLETION_REJECTED,
        requires=[conditions.IS_WORK_FINISHED],
    ),
    JobAction.SUBMIT_INVOICE: Transition(
        permission=Permission.SUBMIT_INVOICES,
        targets=_change_status(*INVOICING, to=Status.INVOICED),
        event_kind=JobEventKind.INVOICE_SUBMITTED,
    ),
    JobAction.APPROVE_INVOICE: Transition(
        permission=Permission.APPROVE_INVOICES,
        permission_condition=conditions.can_user_approve_invoice,
        targets=_change_status(
            Status.INVOICED, Status.DISPUTED, to=Status.INVOICE_APPROVED
        ),
        event_kind=JobEventKind.INVOICE_APPROVED,
        requires=[conditions.IS_INVOICE_WITHIN_SPENDING_LIMIT],
    ),
    # Nested in APPROVE_INVOICE.
    JobAction.SETTLE_ZERO_INVOICE: Transition(
        permission=None,
        targets=_change_status(Status.INVOICE_APPROVED, to=Status.PAID),
        event_kind=JobEventKind.INVOICE_APPROVED,
        requires=[conditions.IS_INVOICE_TOTAL_ZERO],
    ),
    JobAction.DISPUTE_INVOICE: Transition(
        permission=Permission.DISPUTE_INVOICES,
        targets=_change_status(Status.INVOICED, to=Status.DISPUTED),
        event_kind=JobEventKind.INVOICE_DISPUTED,
    ),
    JobAction.PAY_INVOICE: Transition(
        permission=Permission.PAY_INVOICES,
        targets=_change_status(Status.INVOICE_APPROVED, to=Status.PAID),
        event_kind=JobEventKind.INVOICE_PAID,
        requires=[
            conditions.IS_INVOICE_WITHIN_SPENDING_LIMIT,
            conditions.HAS_NO_PAYMENT_NOTICE,
        ],
    ),
    JobAction.SEND_PAYMENT_NOTICE: Transition(
        permission=Permission.PAY_INVOICES,
        targets=_keep_status(Status.INVOICE_APPROVED),
        event_kind=JobEventKind.PAYMENT_NOTICE_SENT,
        requires=[
            conditions.IS_INVOICE_WITHIN_SPENDING_LIMIT,
            conditions.HAS_NO_PAYMENT_NOTICE,
        ],
    ),
    JobAction.WITHDRAW_PAYMENT_NOTICE: Transition(
        permission=Permission.WITHDRAW_PAYMENT_NOTICES,
        targets=_keep_status(Status.INVOICE_APPROVED),
        event_kind=JobEventKind.PAYMENT_NOTICE_WITHDRAWN,
        requires=[
            conditions.IS_INVOICE_WITHIN_SPENDING_LIMIT,
            conditions.HAS_PAYMENT_NOTICE,
        ],
    ),
    JobAction.RECORD_PAYMENT: Transition(
        permission=Permission.RECORD_PAYMENTS,
        targets=_change_status(Status.INVOICE_APPROVED, to=Status.PAID),
        event_kind=JobEventKind.PAYMENT_RECORDED,
    ),
    JobAction.REVERSE_PAYMENT: Transition(
        permission=Permission.REVERSE_PAYMENTS,
        targets=_change_status(Status.PAID, to=Status.INVOICE_APPROVED),
        event_kind=JobEventKind.PAYMENT_REVERSED,
        requires=[conditions.IS_PAYMENT_RECORDED],
    ),
    JobAction.WAIVE_PAYMENT: Transition(
        permission=Permission.WAIVE_PAYMENTS,
        targets=_change_status(*INVOICING, Status.INVOICE_APPROVED, to=Status.PAID),
        event_kind=JobEventKind.PAYMENT_WAIVED,
    ),
    JobAction.CANCEL_JOB: Transition(
        permission=Permission.REQUEST_WORK,
        targets=_change_status(*UNSTARTED_STATUSES, to=Status.CANCELLED),
        event_kind=JobEventKind.JOB_CANCELLED,
        requires=[conditions.CAN_USER_CANCEL],
    ),
    JobAction.RATE_VENDOR: Transition(
        permission=Permission.REVIEW_WORK,
        targets=_keep_status(*INVOICING, Status.INVOICE_APPROVED, Status.PAID),
        event_kind=JobEventKind.VENDOR_RATED,
        requires=[conditions.IS_UNRATED],
    ),
}
