from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.requests import get_user
from apps.exports.ledger_accounts.selectors import get_ledger_accounts
from apps.exports.ledger_accounts.serializers import (
    LedgerAccountsInputSerializer,
    LedgerAccountsSerializer,
)
from apps.exports.ledger_accounts.services import update_ledger_accounts


class LedgerAccountsView(APIView):
    @extend_schema(
        operation_id="get_ledger_accounts", responses=LedgerAccountsSerializer
    )
    def get(self, request: Request) -> Response:
        accounts = get_ledger_accounts(user=get_user(request))
        return Response(LedgerAccountsSerializer(accounts).data)

    @extend_schema(
        operation_id="update_ledger_accounts",
        request=build_edit_serializer(LedgerAccountsInputSerializer),
        responses=LedgerAccountsSerializer,
    )
    def patch(self, request: Request) -> Response:
        edit = parse_edit(request, LedgerAccountsInputSerializer)
        accounts = update_ledger_accounts(user=get_user(request), **edit)
        return Response(LedgerAccountsSerializer(accounts).data)
