from uuid import UUID

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.jobs.models import Invoice


def get_invoice(*, user: User, invoice_id: UUID) -> Invoice:
    """Return `invoice_id` with every row that its PDF prints, in one query."""
    invoices = Invoice.objects.restrict(user).select_related(
        "assignment", "job__category", "job__organisation"
    )
    return get_by_id(invoices, invoice_id)
