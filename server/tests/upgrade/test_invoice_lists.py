from apps.jobs.enums import UNPAID_STATUSES
from apps.jobs.models import Job
from apps.payments.models import PaymentAttempt


def test_only_unpaid_jobs_get_their_invoices_due_date():
    unpaid_jobs = Job.objects.filter(status__in=UNPAID_STATUSES)
    expected = dict(unpaid_jobs.values_list("id", "current_invoice__due_on"))

    dated_jobs = Job.objects.exclude(invoice_due_on=None)

    assert dict(dated_jobs.values_list("id", "invoice_due_on")) == expected != {}


def test_payment_attempts_get_their_jobs_location():
    pairs = PaymentAttempt.objects.values_list("location", "job__location")

    assert {location_id == expected_id for location_id, expected_id in pairs} == {True}
