import uuid

from test_support.clients import create_client


def post_swipe(swiper, dog, direction="boop", **fields):
    body = {"clientId": uuid.uuid4(), "dogId": dog.id, "direction": direction, **fields}
    return create_client(swiper).post("/swipes", body)
