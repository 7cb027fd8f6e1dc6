from tests.api.calls import ALL_ROLES, APPROVER, COORDINATOR, RESTAURANT, VENDOR, Call

REASON = {"reason": "Plans changed"}
LINES = {
    "lines": [
        {"kind": "labour", "description": "Repair", "qty": "2", "unitPrice": "200.00"}
    ]
}
PERIOD = {"start": "2027-01-12T14:00:00Z", "end": "2027-01-12T16:00:00Z"}
REQUEST = {
    "categoryId": "{category}",
    "equipmentId": "{equipment}",
    "description": "The door no longer closes.",
    "photoIds": ["{own_photo}"],
    "preferredWindows": [PERIOD],
}
NEW_REQUEST = REQUEST | {
    "locationId": "{location}",
    "urgency": "flexible",
    "recommendationId": "{recommendation}",
}
VISIT_REPORT = {
    "note": "Replaced the gasket.",
    "isWorkFinished": True,
    "photoIds": ["{own_photo}"],
    "certificateIds": ["{own_document}"],
}
OCCURRED_AT = {"occurredAt": "2027-01-11T14:25:00Z"}
QUOTE = {"quoteId": "{quote}", **REASON}
INVOICE = {"invoiceId": "{invoice}", "note": "Agreed by phone"}

CALLS = [
    # Lists
    Call("GET /jobs", ALL_ROLES),
    Call("GET /jobs?updatedSince=2027-01-01T00:00:00Z", ALL_ROLES),
    Call("GET /jobs?search={job_description}", ALL_ROLES),
    Call("GET /jobs?orgId={organisation}", ALL_ROLES, is_filter=True),
    Call("GET /jobs?locationId={location}", ALL_ROLES, is_filter=True),
    Call("GET /jobs?equipmentId={equipment}", ALL_ROLES, is_filter=True),
    Call("GET /jobs?vendorId={vendor}", ALL_ROLES, is_filter=True),
    Call("GET /jobs?technicianId={technician}", ALL_ROLES, is_filter=True),
    Call("GET /jobs?planId={plan}", ALL_ROLES, is_filter=True),
    Call("GET /jobs/counts", ALL_ROLES),
    Call("GET /visits", ALL_ROLES),
    Call("GET /visits?locationId={location}", ALL_ROLES, is_filter=True),
    Call("GET /visits?technicianId={technician}", ALL_ROLES, is_filter=True),
    Call("GET /visits?finishedSince=2027-01-01T00:00:00Z", ALL_ROLES),
    # Detail
    Call("GET /jobs/{submitted_job}", RESTAURANT + COORDINATOR),
    Call("GET /jobs/{quoted_job}", ALL_ROLES),
    Call("GET /jobs/{paid_job}", ALL_ROLES),
    Call("GET /jobs/{quoted_job}/equipment", ALL_ROLES),
    # Requests
    Call("POST /jobs", RESTAURANT + COORDINATOR, NEW_REQUEST),
    Call("PATCH /jobs/{submitted_job}", RESTAURANT + COORDINATOR, REQUEST),
    Call(
        "POST /jobs/{quoted_job}/urgency",
        RESTAURANT + COORDINATOR,
        {"urgency": "emergency"},
    ),
    Call("POST /jobs/{quoted_job}/cancellation", RESTAURANT + COORDINATOR, REASON),
    Call("POST /jobs/{booked_job}/cancellation", APPROVER + COORDINATOR, REASON),
    # Assignments
    Call("GET /jobs/{quoted_job}/matches", COORDINATOR),
    Call(
        "POST /jobs/{submitted_job}/assignment", COORDINATOR, {"vendorId": "{vendor}"}
    ),
    Call(
        "POST /jobs/{unaccepted_job}/assignment/decision",
        VENDOR,
        {"decision": "accept"},
    ),
    Call(
        "POST /jobs/{unaccepted_job}/assignment/decision",
        VENDOR,
        REASON | {"decision": "reject"},
    ),
    Call("POST /jobs/{unaccepted_job}/assignment/removal", COORDINATOR, REASON),
    Call(
        "POST /jobs/{booked_job}/assignment/replacement",
        COORDINATOR,
        REASON | {"vendorId": "{vendor}"},
    ),
    # The job is an emergency that has been unaccepted for over 15 minutes.
    Call("POST /jobs/{unaccepted_job}/reassignment-request", RESTAURANT, REASON),
    Call("POST /jobs/{booked_job}/technician", VENDOR, {"userId": "{vendor_member}"}),
    Call("GET /jobs/{submitted_job}/dispatch-outlook", RESTAURANT + COORDINATOR),
    Call("GET /jobs/{unaccepted_job}/call-out", VENDOR),
    Call("POST /jobs/{unaccepted_job}/call-out", VENDOR, {"arrivalWindow": PERIOD}),
    # Quotes
    Call(
        "POST /jobs/{quoted_job}/quote", VENDOR, LINES | {"photoIds": ["{own_photo}"]}
    ),
    Call(
        "POST /jobs/{quoted_job}/quote/decision",
        APPROVER,
        QUOTE | {"decision": "approve"},
    ),
    Call(
        "POST /jobs/{quoted_job}/quote/decision",
        APPROVER,
        QUOTE | {"decision": "decline"},
    ),
    # Visits
    Call(
        "GET /jobs/{offered_job}/overlapping-visits"
        "?start=2027-01-11T00:00:00Z&end=2027-01-12T00:00:00Z",
        VENDOR,
    ),
    Call("POST /jobs/{offered_job}/appointments", VENDOR, {"slots": [PERIOD]}),
    Call(
        "POST /jobs/{offered_job}/appointments/{slot}/confirmation",
        RESTAURANT + COORDINATOR,
    ),
    Call(
        "POST /jobs/{booked_job}/reschedule",
        RESTAURANT + VENDOR,
        REASON | {"appointmentId": "{booked_visit}"},
    ),
    Call(
        "POST /jobs/{booked_job}/appointments/{booked_visit}/missed",
        RESTAURANT + VENDOR,
    ),
    Call(
        "POST /jobs/{booked_job}/visit/arrival-estimate",
        VENDOR,
        {"expectedArrivalAt": "2027-01-11T15:00:00Z"},
    ),
    Call("POST /jobs/{booked_job}/visit/start", VENDOR),
    Call("POST /jobs/{booked_job}/visit/start", VENDOR, OCCURRED_AT),
    Call("POST /jobs/{started_job}/visit/finish", VENDOR, VISIT_REPORT),
    Call(
        "POST /jobs/{finished_job}/appointments/{finished_visit}/time",
        VENDOR,
        {
            "workedPeriod": {
                "start": "2027-01-11T14:00:00Z",
                "end": "2027-01-11T14:20:00Z",
            }
        },
    ),
    # Completion
    Call(
        "POST /jobs/{finished_job}/completion/decision",
        RESTAURANT + COORDINATOR,
        REASON | {"decision": "confirm"},
    ),
    Call(
        "POST /jobs/{finished_job}/completion/decision",
        RESTAURANT,
        REASON | {"decision": "reject"},
    ),
    Call(
        "POST /jobs/{started_job}/completion/unrepaired", APPROVER + COORDINATOR, REASON
    ),
    Call("POST /jobs/{invoiced_job}/rating", RESTAURANT, {"rating": 5}),
    # Invoices
    Call("POST /jobs/{invoiced_job}/invoice", VENDOR, LINES),
    Call(
        "POST /jobs/{invoiced_job}/invoice",
        VENDOR,
        LINES | {"invoiceNumber": "NR-2207", "documentId": "{own_document}"},
    ),
    Call(
        "POST /jobs/{invoiced_job}/invoice/decision",
        APPROVER,
        INVOICE | {"decision": "approve"},
    ),
    Call(
        "POST /jobs/{invoiced_job}/invoice/decision",
        APPROVER,
        INVOICE | {"decision": "dispute"},
    ),
    # Messages
    Call("GET /jobs/{quoted_job}/events", ALL_ROLES),
    Call("GET /jobs/{paid_job}/events", ALL_ROLES),
    Call("GET /jobs/{quoted_job}/messages", ALL_ROLES),
    Call(
        "POST /jobs/{quoted_job}/messages",
        ALL_ROLES,
        {"text": "On my way", "photoId": "{own_photo}"},
    ),
    Call(
        "POST /jobs/{quoted_job}/messages/read",
        ALL_ROLES,
        {"lastMessageId": "{message}"},
    ),
]
