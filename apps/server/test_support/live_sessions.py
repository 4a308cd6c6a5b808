from test_support.clients import create_client
from test_support.factories import build_coordinates


def post_live_session(owner, distance_km=0, **fields):
    body = {"parkName": "Denny Park", "durationMinutes": 30, **build_coordinates(distance_km)}
    return create_client(owner).post("/live-sessions", body | fields)
