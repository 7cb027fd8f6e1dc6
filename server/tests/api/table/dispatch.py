from tests.api.calls import COORDINATOR, Call

NOTE = {"text": "Call before 3 PM."}

CALLS = [
    Call("GET /dispatch-summary", COORDINATOR),
    Call("GET /jobs?claimedById={claimant}", COORDINATOR),
    Call("POST /jobs/{submitted_job}/claim", COORDINATOR),
    Call("POST /jobs/{submitted_job}/claim/release", COORDINATOR),
    Call(
        "POST /jobs/{quoted_job}/follow-up",
        COORDINATOR,
        {"followUpAt": "2027-02-01T14:00:00Z"},
    ),
    Call("GET /coordinator-notes?jobId={quoted_job}", COORDINATOR),
    Call("GET /coordinator-notes?orgId={organisation}", COORDINATOR),
    Call("GET /coordinator-notes?vendorId={vendor}", COORDINATOR),
    Call("POST /coordinator-notes", COORDINATOR, NOTE | {"jobId": "{quoted_job}"}),
    Call("POST /coordinator-notes", COORDINATOR, NOTE | {"orgId": "{organisation}"}),
    Call("POST /coordinator-notes", COORDINATOR, NOTE | {"vendorId": "{vendor}"}),
    Call("DELETE /coordinator-notes/{coordinator_note}", COORDINATOR),
]
