"""The pages that a real provider would host."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import parse_body
from apps.common.views import PublicView
from dev.gateway.fake import SETUP_TOKEN_SALT, FakePaymentGateway, TimeoutPhase
from dev.gateway.forms import CardForm

SETUP_LIFETIME = timedelta(hours=1)


def serve_card_form(request: HttpRequest, token: str) -> HttpResponse:
    """The signed `token` authorizes the form, so it needs no cookie."""
    try:
        organisation_id, return_url = signing.loads(
            token, salt=SETUP_TOKEN_SALT, max_age=SETUP_LIFETIME
        )
    except signing.BadSignature:
        return render(request, "gateway/expired.html", status=HTTPStatus.NOT_FOUND)
    if request.method != "POST":
        return render(request, "gateway/card_form.html")

    form = CardForm(underscoreize(request.POST))
    if not form.is_valid():
        return render(
            request,
            "gateway/card_form.html",
            {"values": form.data, "errors": form.errors},
            status=HTTPStatus.BAD_REQUEST,
        )
    expiry_year, expiry_month = form.cleaned_data["expiry"]
    FakePaymentGateway().save_card(
        organisation_id=UUID(organisation_id),
        card_number=form.cleaned_data["card_number"],
        expiry_month=expiry_month,
        expiry_year=expiry_year,
    )
    return render(request, "gateway/card_saved.html", {"return_url": return_url})


class TimeoutInputSerializer(serializers.Serializer):
    invoice_id = serializers.UUIDField()
    phase = serializers.ChoiceField([phase.value for phase in TimeoutPhase])


class TimeoutView(PublicView):
    """Lets a test in another process make an invoice's next charge time out."""

    schema = None

    def post(self, request: Request) -> Response:
        timeout = parse_body(request, TimeoutInputSerializer)
        FakePaymentGateway().schedule_timeout(**timeout)
        return Response(status=HTTPStatus.NO_CONTENT)
