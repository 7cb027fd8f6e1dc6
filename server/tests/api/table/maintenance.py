from tests.api.calls import APPROVER, COORDINATOR, Call
from tests.api.table.organisations import EDITORS, READERS

TERMS = {"vendorId": "{vendor}", "equipmentId": "{equipment}", "everyDays": 90}
SERVICE = {"locationId": "{location}", "categoryId": "{category}"}
PLAN = TERMS | SERVICE | {"nextDue": "2027-02-01"}
RECOMMENDATION = TERMS | {
    "title": "Clean the coils",
    "reason": "They are clogged.",
    "estCost": "295.00",
    "priority": "low",
}
KITCHEN_PROFILE = {
    "cookingVolume": "high",
    "cookingFuel": "gas",
    "hasHood": True,
    "greaseTrap": "interceptor",
    "waterHardness": "hard",
}
EXTERNAL_SERVICE = {
    "categoryId": "{hood_category}",
    "doneOn": "2027-01-05",
    "providerName": "Clear Hoods",
    "certificateIds": ["{own_document}"],
}

CALLS = [
    # Plans
    Call("GET /plans", READERS),
    Call("GET /plans?locationId={location}", READERS),
    Call("GET /plans?vendorId={vendor}", READERS, is_filter=True),
    Call("POST /plans", COORDINATOR, PLAN),
    Call("GET /plans/{plan}", READERS),
    Call("PATCH /plans/{plan}", COORDINATOR, PLAN),
    Call("PATCH /plans/{plan}", EDITORS, {"active": False}),
    Call("POST /plans/{plan}/end", EDITORS),
    Call("GET /locations/{location}/plan-vendors?categoryId={category}", COORDINATOR),
    # Plan requests
    Call("GET /plan-requests", READERS),
    Call("GET /plan-requests?locationId={location}", READERS),
    Call("POST /plan-requests", APPROVER, SERVICE | {"categoryId": "{hood_category}"}),
    Call("DELETE /plan-requests/{plan_request}", APPROVER),
    Call("POST /plan-requests/{plan_request}/decline", COORDINATOR, {"reason": "No"}),
    # Recommendations
    Call("GET /recommendations", READERS),
    Call("GET /recommendations?segment=drafts", READERS),
    Call("GET /recommendations?locationId={location}", READERS),
    Call("GET /recommendations/draft-counts", COORDINATOR),
    Call("POST /recommendations", COORDINATOR, RECOMMENDATION | SERVICE),
    Call("GET /recommendations/{recommendation}", READERS),
    Call("GET /recommendations/{draft}", COORDINATOR),
    Call("PATCH /recommendations/{recommendation}", COORDINATOR, RECOMMENDATION),
    Call("POST /recommendations/{draft}/review", COORDINATOR, {"decision": "publish"}),
    Call(
        "POST /recommendations/{recommendation}/review",
        COORDINATOR,
        {"decision": "discard"},
    ),
    Call(
        "POST /recommendations/{recommendation}/decision",
        APPROVER,
        {"decision": "accept"},
    ),
    # Tailoring
    Call("GET /locations/{location}/kitchen-profile", READERS),
    Call("PUT /locations/{location}/kitchen-profile", EDITORS, KITCHEN_PROFILE),
    Call("GET /maintenance-rules", COORDINATOR),
    Call("PUT /maintenance-rules/{rule_key}", COORDINATOR, {"everyDays": 180}),
    # Inspections
    Call("GET /inspection-summaries", READERS),
    Call("GET /locations/{location}/inspection-record", READERS),
    Call("GET /locations/{location}/inspection-record.pdf", READERS),
    Call("POST /locations/{location}/external-services", EDITORS, EXTERNAL_SERVICE),
    Call("DELETE /external-services/{external_service}", EDITORS),
]
