from tests.api.calls import ALL_ROLES, APPROVER, COORDINATOR, VENDOR, Call

PAYMENT = {"invoiceId": "{payable_invoice}", "cardId": "{card}", "idempotencyKey": "1"}
SPENDING = "GET /reports/spending?dateFrom=2027-01-01&dateTo=2027-01-31"
BREAKDOWN = "GET /reports/spending/breakdown"
ACCRUALS = "GET /reports/accruals?dateTo=2099-12-31"
PAYABLE_FILTERS = "?locationId={location}&vendorId={vendor}"
INVOICE_READERS = APPROVER + VENDOR + COORDINATOR

CALLS = [
    Call("POST /jobs/{payable_job}/payment", APPROVER, PAYMENT),
    Call(
        "POST /jobs/{payable_job}/payment/record",
        VENDOR + COORDINATOR,
        {"reference": "Check 88"},
    ),
    Call(
        "POST /jobs/{payable_job}/payment/notice",
        APPROVER,
        {"invoiceId": "{payable_invoice}", "reference": "Check 4512"},
    ),
    Call(
        "POST /jobs/{payment_sent_job}/payment/notice/withdrawal",
        APPROVER + VENDOR + COORDINATOR,
        {"note": "Lost in the mail"},
    ),
    Call(
        "POST /jobs/{paid_job}/payment/reversal", COORDINATOR, {"reason": "Wrong job"}
    ),
    Call("POST /jobs/{payable_job}/payment/waiver", COORDINATOR, {"note": "Goodwill"}),
    # Cards
    Call("GET /cards", APPROVER),
    Call("POST /cards/setup", APPROVER),
    Call("DELETE /cards/{card}", APPROVER),
    # Invoices and receipts
    Call("GET /invoices/next-number", VENDOR),
    Call("GET /invoices", INVOICE_READERS),
    Call(
        "GET /invoices?orgId={organisation}&locationId={location}&vendorId={vendor}",
        INVOICE_READERS,
        is_filter=True,
    ),
    Call("GET /invoices/approval-summary", APPROVER),
    Call(
        "GET /invoices/approval-summary?locationId={location}", APPROVER, is_filter=True
    ),
    Call("GET /payable-invoices", APPROVER),
    Call("GET /payable-invoices" + PAYABLE_FILTERS, APPROVER, is_filter=True),
    Call("GET /payable-vendors", APPROVER),
    Call("GET /payable-vendors" + PAYABLE_FILTERS, APPROVER, is_filter=True),
    Call("GET /receivables", VENDOR),
    Call("GET /receipts", APPROVER),
    Call("GET /receipts/{paid_invoice}", APPROVER),
    Call("GET /reports/receipts/{paid_invoice}.pdf", APPROVER),
    Call("GET /reports/invoices/{paid_invoice}.pdf", ALL_ROLES),
    # Exports
    Call("GET /organisation/ledger-accounts", APPROVER),
    Call("PATCH /organisation/ledger-accounts", APPROVER, {"plumbing": "6200"}),
    Call("GET /reports/accruals.csv?dateTo=2099-01-31", APPROVER),
    Call("GET /reports/accruals.csv?dateTo=2099-01-31&locationId={location}", APPROVER),
    Call("GET /reports/export-summary", APPROVER + VENDOR + COORDINATOR),
    Call("GET /reports/export-summary?layout=xero&locationId={location}", APPROVER),
    Call("GET /reports/invoices.csv", APPROVER + VENDOR + COORDINATOR),
    Call("GET /reports/invoices.csv?layout=quickbooks", APPROVER),
    Call("GET /reports/invoices.csv?layout=xero", APPROVER),
    Call("GET /reports/invoices.csv?locationId={location}", APPROVER + COORDINATOR),
    # Spending
    Call(ACCRUALS, APPROVER),
    Call(ACCRUALS + "&locationId={location}", APPROVER),
    Call(SPENDING, APPROVER),
    Call(SPENDING + "&locationId={location}", APPROVER),
    Call(BREAKDOWN + "?dimension=equipment", APPROVER),
    Call(BREAKDOWN + "?dimension=vendor&locationId={location}", APPROVER),
]
