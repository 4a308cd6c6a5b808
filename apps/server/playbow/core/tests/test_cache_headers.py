from test_support.clients import create_client
from test_support.factories import create_owner


def test_api_response_forbids_caching():
    response = create_client(create_owner()).get("/me")

    assert response["Cache-Control"] == "no-store"
