from django.db.models import QuerySet

from apps.accounts.models import User
from apps.jobs.models import Invoice, Job


def get_visible_invoices(*, user: User) -> QuerySet[Invoice]:
    """Return the invoices of the jobs visible to `user`. Their vendor cannot change."""
    return Invoice.objects.filter(job__in=Job.objects.restrict(user)).select_related(
        "assignment__vendor",
        "job__category",
        "job__equipment",
        "job__location",
        "job__organisation",
    )
