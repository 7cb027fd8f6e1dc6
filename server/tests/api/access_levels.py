"""Which of an owner's or office user's calls in the table a narrower level may make."""

from contextlib import contextmanager

from apps.accounts.models import User
from tests.api.calls import TECHNICIANS
from tests.api.transport import roll_back_changes

# The dataset's values that belong to no location.
ORGANISATION_VALUES = {
    *("vendor_preference", "vendor_suggestion"),
    *("organisation", "organisation_name", "approval_limit", "card"),
    *("member", "member_email", "invite", "invite_email", "staff_name", "staff_phone"),
    *("own_photo", "own_document", "unverified_user"),
}

CARD_CHANGES = {"POST /cards/setup", "DELETE /cards/{card}"}
DENIED_TO_MANAGER = CARD_CHANGES | {
    "GET /me/deletion",
    "GET /change-log",
    "GET /reports/locations",
    "PATCH /organisation",
    "PATCH /organisation/ledger-accounts",
    "GET /organisation/call-out-estimate",
    "GET /organisation/vendors",
    "GET /vendor-preferences",
    "POST /vendor-preferences",
    "DELETE /vendor-preferences/{vendor_preference}",
    "GET /vendor-suggestions",
    "POST /vendor-suggestions",
    "GET /vendor-suggestions/{vendor_suggestion}",
    "DELETE /vendor-suggestions/{vendor_suggestion}",
    "POST /locations",
    "POST /locations/import",
    "GET /locations/import/template",
    # These concern an owner, or a requester of every location.
    "PATCH /members/{member}",
    "DELETE /members/{member}",
    "POST /invites",
    "POST /invites/{invite}/resend",
    "DELETE /invites/{invite}",
}
DENIED_OVER_LIMIT = {
    "POST /jobs/{quoted_job}/quote/decision approve",
    "POST /jobs/{invoiced_job}/invoice/decision approve",
    "POST /jobs/{payable_job}/payment",
    "POST /jobs/{payable_job}/payment/notice",
    "POST /jobs/{payment_sent_job}/payment/notice/withdrawal",
}
# Besides a requester's calls.
ALLOWED_TO_BOOKKEEPER = CARD_CHANGES | {
    "POST /jobs/{invoiced_job}/invoice/decision dispute",
    "POST /jobs/{payable_job}/payment",
    "POST /jobs/{payable_job}/payment/notice",
    "POST /jobs/{payment_sent_job}/payment/notice/withdrawal",
    "GET /cards",
    "GET /invoices",
    "GET /invoices/approval-summary",
    "GET /payable-invoices",
    "GET /payable-vendors",
    "GET /reports/accruals",
    "GET /receipts",
    "GET /receipts/{paid_invoice}",
    "GET /reports/receipts/{paid_invoice}.pdf",
    "GET /reports/invoices.csv",
    "GET /reports/accruals.csv",
    "GET /reports/export-summary",
    "GET /organisation/ledger-accounts",
    "PATCH /organisation/ledger-accounts",
    "GET /reports/spending",
    "GET /reports/spending/breakdown",
}
# The dataset's requester may make it only as the job's author.
AUTHOR_CALL = "POST /jobs/{quoted_job}/cancellation"

DENIED_TO_TECHNICIAN = {
    "POST /jobs/{unaccepted_job}/assignment/decision accept",
    "POST /jobs/{unaccepted_job}/assignment/decision reject",
    # A call-out on an unaccepted job accepts it.
    "GET /jobs/{unaccepted_job}/call-out",
    "POST /jobs/{unaccepted_job}/call-out",
    "POST /jobs/{booked_job}/technician",
    "POST /jobs/{invoiced_job}/invoice",
    "GET /invoices/next-number",
    "POST /jobs/{payable_job}/payment/record",
    "POST /jobs/{payment_sent_job}/payment/notice/withdrawal",
    "GET /reports/invoices/{paid_invoice}.pdf",
    "GET /reports/invoices.csv",
    "GET /reports/export-summary",
    "GET /invoices",
    "GET /receivables",
    "GET /vendors",
    "GET /vendors/{vendor}",
    "PATCH /vendors/{vendor}",
    "GET /rate-cards",
    "GET /members",
    "DELETE /members/{technician}",
    "GET /invites",
    "POST /invites",
    "POST /invites/{vendor_invite}/resend",
    "DELETE /invites/{vendor_invite}",
}


def is_call_allowed(call, caller):
    name = f"{call} {call.body.get('decision', '')}".strip()
    if caller in TECHNICIANS:
        return name not in DENIED_TO_TECHNICIAN
    if caller == "bookkeeper":
        is_requester_call = "requester" in call.roles and name != AUTHOR_CALL
        return is_requester_call or name in ALLOWED_TO_BOOKKEEPER
    if caller == "over_limit_manager" and name in DENIED_OVER_LIMIT:
        return False
    return name not in DENIED_TO_MANAGER


@contextmanager
def override_access(user, **access):
    """Store the columns `access` in the row of `user` until the block ends."""
    with roll_back_changes():
        User.objects.filter(id=user.id).update(**access)
        yield
