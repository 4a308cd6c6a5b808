import ssl
import struct
from contextlib import closing
from http.client import HTTPSConnection

import pytest
from websocket import WebSocketConnectionClosedException

from dev.polling import TIMEOUT_SECONDS
from dev.ports import LOOPBACK_HOST
from playbow.photos.tests.bombs import build_pixel_bomb

pytestmark = pytest.mark.xdist_group("deployment")

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize("path", ["/auth/email/start", "/media"])
def test_oversized_body_is_refused_from_its_header(deployment, path):
    context = ssl.create_default_context(cafile=deployment.certificate_path)
    connection = HTTPSConnection(
        LOOPBACK_HOST, deployment.https_port, context=context, timeout=TIMEOUT_SECONDS
    )

    with closing(connection):
        connection.request("POST", path, headers={"Content-Length": str(300 * MEGABYTE)})

        assert connection.getresponse().status == 413


def test_oversized_chunked_body_is_refused(http):
    response = http.post("/media", content=iter([bytes(MEGABYTE)] * 7))

    assert response.json()["code"] == "payload_too_large"


def test_upload_of_5_mb_reaches_django(ana):
    response = ana.http.post("/media", files={"file": bytes(5 * MEGABYTE)})

    assert response.json()["code"] == "photo_not_jpeg"


def test_oversized_frame_is_refused_from_its_header(ana, connect_socket):
    client = connect_socket(ana)
    # A final text frame with a 64-bit length and a mask of zero (RFC 6455, section 5.2).
    frame_header = struct.pack("!BBQI", 0x81, 0xFF, 100 * MEGABYTE, 0)

    client.websocket.sock.sendall(frame_header)

    with pytest.raises(WebSocketConnectionClosedException):
        client.websocket.recv()


def test_deeply_nested_json_is_refused(http):
    response = http.post(
        "/auth/email/start",
        content="[" * 30_000 + "]" * 30_000,
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 400


def test_decompression_bomb_is_refused(ana):
    response = ana.http.post("/media", files={"file": build_pixel_bomb()})

    assert response.json()["code"] == "photo_resolution_too_high"
