from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user, parse_body
from apps.jobs.invoice_numbers import suggest_invoice_number
from apps.jobs.serializers import inputs
from apps.jobs.serializers.priced_documents import InvoiceNumberSuggestionSerializer
from apps.jobs.services.invoices import approve_invoice, dispute_invoice, submit_invoice
from apps.jobs.services.quotes import approve_quote, decline_quote, submit_quote
from apps.jobs.services.replacements import decline_vendor
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class QuoteView(APIView):
    @describe_action("submit_quote", inputs.QuoteInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.QuoteInputSerializer)
        state = submit_quote(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class QuoteDecisionView(JobActionView):
    @describe_action("decide_quote", inputs.QuoteDecisionInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.QuoteDecisionInputSerializer)
        user, quote_id = get_user(request), body["quote_id"]
        if body["decision"] == inputs.QuoteDecision.APPROVE:
            state = approve_quote(user=user, job_id=job_id, quote_id=quote_id)
        else:
            decline = decline_vendor if body.get("replaces_vendor") else decline_quote
            state = decline(
                user=user,
                job_id=job_id,
                quote_id=quote_id,
                reason=body.get("reason", ""),
            )
        return build_detail_response(request, state)


class InvoiceView(APIView):
    @describe_action("submit_invoice", inputs.InvoiceInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.InvoiceInputSerializer)
        state = submit_invoice(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class NextInvoiceNumberView(APIView):
    @extend_schema(
        operation_id="suggest_invoice_number",
        responses=InvoiceNumberSuggestionSerializer,
    )
    def get(self, request: Request) -> Response:
        suggestion = {"invoice_number": suggest_invoice_number(user=get_user(request))}
        return Response(InvoiceNumberSuggestionSerializer(suggestion).data)


class InvoiceDecisionView(JobActionView):
    @describe_action("decide_invoice", inputs.InvoiceDecisionInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.InvoiceDecisionInputSerializer)
        is_approval = body["decision"] == inputs.InvoiceDecision.APPROVE
        decide_invoice = approve_invoice if is_approval else dispute_invoice
        state = decide_invoice(
            user=get_user(request),
            job_id=job_id,
            invoice_id=body["invoice_id"],
            note=body.get("note", ""),
            expected_values=body.get("expected_values", {}),
        )
        return build_detail_response(request, state)
