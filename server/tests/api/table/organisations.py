from apps.accounts.tests.calls import LOCATION
from tests.api.calls import ALL_ROLES, APPROVER, COORDINATOR, RESTAURANT, Call

READERS = RESTAURANT + COORDINATOR
EDITORS = APPROVER + COORDINATOR

EQUIPMENT = {"locationId": "{location}", "categoryId": "{category}", "label": "Lowboy"}
DATA_PLATE = {"dataPlatePhotoId": "{own_photo}"}
HOME_CHANGES = "/home/changes?nextStep=assign_vendor&nextStep=accept_assignment"

CALLS = [
    Call("GET /categories", ALL_ROLES),
    Call("GET /home", RESTAURANT),
    Call("GET /home?locationId={location}", RESTAURANT, is_filter=True),
    Call(f"GET {HOME_CHANGES}", RESTAURANT),
    Call(f"GET {HOME_CHANGES}&locationId={{location}}", RESTAURANT, is_filter=True),
    Call("GET /setup", EDITORS),
    # Organisations
    Call("GET /organisation", RESTAURANT),
    Call("PATCH /organisation", APPROVER, {"approvalLimit": "300.00"}),
    Call("GET /organisation/call-out-estimate", APPROVER),
    Call("GET /organisations", COORDINATOR),
    Call("GET /organisations/{organisation}", COORDINATOR),
    Call("GET /organisations/{organisation}/members", COORDINATOR),
    Call("POST /organisations/{organisation}/suspension", COORDINATOR),
    Call("DELETE /organisations/{organisation}/suspension", COORDINATOR),
    # Locations
    Call("GET /locations", READERS),
    Call("GET /locations?orgId={organisation}", READERS),
    Call("POST /locations", EDITORS, LOCATION | {"orgId": "{organisation}"}),
    Call("GET /locations/{location}", READERS),
    Call("PATCH /locations/{location}", EDITORS, LOCATION),
    Call("PATCH /locations/{location}", COORDINATOR, {"taxRate": "0.08875"}),
    Call("GET /locations/{location}/coverage/{category}", READERS),
    Call("GET /locations/{location}/labels.pdf", READERS),
    Call("GET /locations/import/template", EDITORS),
    Call(
        "POST /locations/import",
        EDITORS,
        {"orgId": "{organisation}"},
        file=b"name,address,city,zip\nAllston,1 Elm St,Boston,02134",
    ),
    Call(
        "POST /organisations/{organisation}/tax-rate",
        COORDINATOR,
        {"locationIds": ["{location}"], "taxRate": "0.08875"},
    ),
    Call("GET /reports/locations?dateFrom=2027-01-01&dateTo=2027-01-31", APPROVER),
    # Equipment
    Call("GET /equipment", READERS),
    Call("GET /equipment?orgId={organisation}&locationId={location}", READERS),
    Call("POST /equipment", READERS, EQUIPMENT | DATA_PLATE),
    Call("GET /equipment/{equipment}", READERS),
    Call("PATCH /equipment/{equipment}", EDITORS, EQUIPMENT | DATA_PLATE),
    Call("DELETE /equipment/{equipment}", EDITORS),
    Call("GET /equipment/{equipment}/history", READERS),
    Call("GET /equipment/{equipment}/label.pdf", READERS),
    Call(
        "POST /equipment/{equipment}/self-check-fixes", READERS, {"selfCheck": "power"}
    ),
    Call("GET /equipment/warnings", READERS),
    Call("GET /equipment/warnings?locationId={location}", READERS),
    Call("GET /equipment/warnings?equipmentIds={equipment}", READERS, is_filter=True),
    Call("GET /equipment/import/template", EDITORS),
    Call(
        "POST /equipment/import",
        EDITORS,
        {"locationId": "{location}"},
        file=b"label,category\nLeft fryer,Fryer repair",
    ),
]
