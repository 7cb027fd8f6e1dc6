from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user, parse_body
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)
from apps.payments.serializers import (
    NoticeWithdrawalInputSerializer,
    PaymentInputSerializer,
    PaymentNoticeInputSerializer,
    RecordedPaymentInputSerializer,
    ReversalInputSerializer,
    WaiverInputSerializer,
)
from apps.payments.services.card_payments import pay_invoice
from apps.payments.services.manual_payments import (
    record_payment,
    reverse_payment,
    waive_payment,
)
from apps.payments.services.notices import send_payment_notice, withdraw_payment_notice


class PaymentView(APIView):
    @describe_action("pay_invoice", PaymentInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, PaymentInputSerializer)
        state = pay_invoice(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class PaymentNoticeView(JobActionView):
    @describe_action("send_payment_notice", PaymentNoticeInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, PaymentNoticeInputSerializer)
        state = send_payment_notice(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class NoticeWithdrawalView(JobActionView):
    @describe_action("withdraw_payment_notice", NoticeWithdrawalInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, NoticeWithdrawalInputSerializer)
        state = withdraw_payment_notice(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class RecordedPaymentView(JobActionView):
    @describe_action("record_payment", RecordedPaymentInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, RecordedPaymentInputSerializer)
        state = record_payment(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class ReversalView(JobActionView):
    @describe_action("reverse_payment", ReversalInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, ReversalInputSerializer)
        state = reverse_payment(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class WaiverView(JobActionView):
    @describe_action("waive_payment", WaiverInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, WaiverInputSerializer)
        state = waive_payment(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
