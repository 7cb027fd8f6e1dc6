from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import delete_once
from apps.common.pagination import build_list_response, build_page_schema
from apps.common.requests import get_user
from apps.payments.selectors import get_cards, get_default_card_id
from apps.payments.serializers import CardSerializer, CardSetupSerializer
from apps.payments.services.cards import create_card_setup, remove_card


class CardListView(APIView):
    @extend_schema(
        operation_id="list_cards", responses=build_page_schema(CardSerializer)
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        cards = get_cards(user=user)
        context = {"default_card_id": get_default_card_id(user=user, cards=cards)}
        return build_list_response(CardSerializer(cards, many=True, context=context))


class CardSetupView(APIView):
    @extend_schema(
        operation_id="create_card_setup", request=None, responses=CardSetupSerializer
    )
    def post(self, request: Request) -> Response:
        form_url = request.build_absolute_uri(create_card_setup(user=get_user(request)))
        return Response(CardSetupSerializer({"form_url": form_url}).data)


class CardView(APIView):
    @extend_schema(operation_id="remove_card", responses={204: None})
    def delete(self, request: Request, card_id: str) -> Response:
        # Not `idempotent_deletion`, whose transaction would wait for the gateway.
        delete_once(
            request, lambda: remove_card(user=get_user(request), card_id=card_id)
        )
        return Response(status=HTTPStatus.NO_CONTENT)
