"""A job's happy path, over HTTP."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from apps.accounts.tests.calls import LOCATION
from tests.stack.clients import Client, read_json

LINE = {"kind": "parts", "description": "Fan motor", "qty": "1", "unitPrice": "900.00"}


def list_ids(client, path):
    return [row["id"] for row in read_json(client.get(path))["results"]]


def build_job_body(approver):
    return {
        "locationId": list_ids(approver, "/locations")[0],
        "categoryId": list_ids(approver, "/categories")[0],
        "description": "Holding at 50°F and the fan has stopped.",
        "urgency": "within_48h",
    }


def create_job(approver, **fields):
    return read_json(approver.post("/jobs", build_job_body(approver) | fields))


def send_invite(sender, **fields):
    """Invite a new client as `sender`, and return that client and the code."""
    invitee = Client(sender.base_url)
    body = {"email": invitee.email, "role": "requester", **fields}
    return invitee, read_json(sender.post("/invites", body))["code"]


def create_vendor_user(coordinator, category_id):
    body = {
        "name": f"Northline {uuid4().hex[:8]}",
        "categoryIds": [category_id],
        "serviceAreaPostcodes": [LOCATION["postcode"]],
    }
    vendor_id = read_json(coordinator.post("/vendors", body))["id"]
    rate_card = {
        "vendorId": vendor_id,
        "categoryId": category_id,
        "hourlyRate": "100.00",
        "afterHoursRate": "150.00",
        "tripFee": "50.00",
        "currency": "USD",
    }
    read_json(coordinator.post("/rate-cards", rate_card))
    vendor_user, code = send_invite(coordinator, role="vendor", vendorId=vendor_id)
    return vendor_user.accept_invite(code)


def advance_to_approved_invoice(job, *, approver, coordinator, vendor_user):
    def post_action(client, action, **body):
        return read_json(client.post(f"/jobs/{job['id']}/{action}", body))

    start = datetime.now(UTC) + timedelta(minutes=15)
    slot = {"start": start.isoformat(), "end": (start + timedelta(hours=3)).isoformat()}
    vendor_id = vendor_user.session["user"]["vendorId"]

    post_action(coordinator, "assignment", vendorId=vendor_id)
    post_action(vendor_user, "assignment/decision", decision="accept")
    quote_id = post_action(vendor_user, "quote", lines=[LINE])["quotes"][0]["id"]
    post_action(approver, "quote/decision", quoteId=quote_id, decision="approve")
    [offer] = post_action(vendor_user, "appointments", slots=[slot])["appointments"]
    post_action(approver, f"appointments/{offer['id']}/confirmation")
    post_action(vendor_user, "visit/start")
    post_action(vendor_user, "visit/finish", note="New fan motor.", isWorkFinished=True)
    post_action(approver, "completion/decision", decision="confirm")
    invoice_id = post_action(vendor_user, "invoice", lines=[LINE])["invoices"][0]["id"]
    return post_action(
        approver, "invoice/decision", invoiceId=invoice_id, decision="approve"
    )
