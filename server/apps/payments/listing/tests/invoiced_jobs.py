from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus, NextStep
from apps.payments.services.notices import send_payment_notice


def add_job(scenario, target=JobStatus.INVOICE_APPROVED, subtotal="500.00", **request):
    """Advance a new job of `scenario` to `target`, and return its invoice's ID."""
    scenario.create_job(**request).advance_to(NextStep.SUBMIT_QUOTE)
    scenario.submit_quote(subtotal).advance_to(target)
    return str(scenario.job.current_invoice_id)


def add_payment_notice(scenario):
    scenario.run_service(
        send_payment_notice,
        scenario.approver,
        invoice_id=scenario.job.current_invoice_id,
        reference="Check 4512",
    )


def get_json(user, url):
    response = create_client(user).get(url)
    assert response.status_code == 200, response.content
    return response.json()


def list_all_rows(user, url):
    rows = []
    while url:
        page = get_json(user, url)
        rows += page["results"]
        url = page["next"]
    return rows
