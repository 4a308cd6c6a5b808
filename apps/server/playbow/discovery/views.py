from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from playbow.accounts.base_views import UserView
from playbow.chat.selectors import get_match_rows
from playbow.core.serializers import validate_input
from playbow.discovery.deck import get_deck
from playbow.discovery.serializers import DeckSerializer, SwipeResultSerializer, SwipeSerializer
from playbow.discovery.swipes import record_swipe
from playbow.profiles.serializers import SelectedDogQuerySerializer


class DeckView(UserView):
    @extend_schema(parameters=[SelectedDogQuerySerializer], responses=DeckSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(SelectedDogQuerySerializer, request.query_params)
        cards = get_deck(viewer=self.user, **query)
        return Response(DeckSerializer({"results": cards}).data)


class SwipeView(UserView):
    @extend_schema(request=SwipeSerializer, responses=SwipeResultSerializer)
    def post(self, request: Request) -> Response:
        swipe = record_swipe(swiper=self.user, **validate_input(SwipeSerializer, request.data))
        matches = get_match_rows(self.user).filter(id__in=swipe.created_matches.values("id"))
        return Response(SwipeResultSerializer({"matches": matches}).data)
