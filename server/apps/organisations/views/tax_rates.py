from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.idempotency import IdempotentView
from apps.common.requests import get_user, parse_body
from apps.organisations.serializers.locations import BulkTaxRateInputSerializer
from apps.organisations.services.tax_rates import set_tax_rate


class TaxRateView(IdempotentView):
    @extend_schema(
        operation_id="set_tax_rate",
        description="Set the tax rate of all of the locations, or of none.",
        request=BulkTaxRateInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request, org_id: UUID) -> Response:
        body = parse_body(request, BulkTaxRateInputSerializer)
        set_tax_rate(user=get_user(request), organisation_id=org_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
