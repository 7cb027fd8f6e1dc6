from tests.api.calls import APPROVER, COORDINATOR, Call
from tests.api.table.vendors import PROFILE

PREFERENCE = {
    "vendorId": "{vendor}",
    "kind": "preferred",
    "categoryGroup": "{category_group}",
    "locationId": "{location}",
}
SUGGESTION = {"name": "Sal's Plumbing", "categoryGroups": ["plumbing"]}
RATES = {"hourlyRate": "95.00", "afterHoursRate": "140.00", "tripFee": "50.00"}
SUGGESTION_PATH = "/vendor-suggestions/{vendor_suggestion}"

CALLS = [
    Call("GET /organisation/vendors", APPROVER),
    Call("GET /vendor-preferences", APPROVER),
    Call("POST /vendor-preferences", APPROVER, PREFERENCE),
    Call("DELETE /vendor-preferences/{vendor_preference}", APPROVER),
    Call("GET /vendor-suggestions", APPROVER + COORDINATOR),
    Call("POST /vendor-suggestions", APPROVER, SUGGESTION),
    Call(f"GET {SUGGESTION_PATH}", APPROVER + COORDINATOR),
    Call(f"DELETE {SUGGESTION_PATH}", APPROVER),
    Call(f"POST {SUGGESTION_PATH}/link", COORDINATOR, {"vendorId": "{vendor}"}),
    Call(f"POST {SUGGESTION_PATH}/vendor", COORDINATOR, PROFILE | RATES),
    Call(f"POST {SUGGESTION_PATH}/decline", COORDINATOR, {"reason": "Not insured"}),
]
