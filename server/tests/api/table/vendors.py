from tests.api.calls import COORDINATOR, VENDOR, Call

PROFILE = {
    "name": "Northline",
    "categoryIds": ["{category}"],
    "serviceAreaPostcodes": ["10013"],
}
RATES = {
    "vendorId": "{vendor}",
    "hourlyRate": "110.00",
    "afterHoursRate": "165.00",
    "tripFee": "75.00",
    "currency": "USD",
}
SPREADSHEET = (
    b"vendor,services,postcodes,hourly rate,after-hours rate,trip fee\n"
    b"Northline,Fryer repair,10013,110,165,75"
)

CALLS = [
    Call("GET /vendors", VENDOR + COORDINATOR),
    Call("GET /vendors?canReplaceId={vendor}", VENDOR + COORDINATOR),
    Call("POST /vendors", COORDINATOR, PROFILE),
    Call("GET /vendors/{vendor}", VENDOR + COORDINATOR),
    Call("PATCH /vendors/{vendor}", COORDINATOR, PROFILE),
    Call("PATCH /vendors/{vendor}", VENDOR + COORDINATOR, {"paymentTermsDays": 15}),
    Call(
        "POST /vendors/{vendor}/transfer", COORDINATOR, {"vendorId": "{former_vendor}"}
    ),
    Call("GET /vendors/import/template", COORDINATOR),
    Call("POST /vendors/import", COORDINATOR, file=SPREADSHEET),
    Call("POST /vendors/invites", COORDINATOR, {"vendorIds": ["{vendor}"]}),
    Call("GET /dispatch-rules", COORDINATOR),
    Call("PUT /dispatch-rules/{urgency}", COORDINATOR, {"delayMinutes": 30}),
    Call("GET /rate-cards", VENDOR + COORDINATOR),
    Call("GET /rate-cards?vendorId={vendor}", VENDOR + COORDINATOR),
    Call("POST /rate-cards", COORDINATOR, RATES | {"categoryId": "{hood_category}"}),
    Call("POST /rate-cards/bulk", COORDINATOR, RATES | {"categoryIds": ["{category}"]}),
    Call("PATCH /rate-cards/{rate_card}", COORDINATOR, RATES),
    Call("DELETE /rate-cards/{rate_card}", COORDINATOR),
    Call("POST /rate-cards/deletion", COORDINATOR, {"rateCardIds": ["{rate_card}"]}),
]
