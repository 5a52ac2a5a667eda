import ssl

import aiohttp
import httpx
import pytest
import socketio
import trustme

from benchmarks.support.processes import HOST, PROXY_HEADERS
from tests.support.profile import post_login
from tests.support.servers import run_serve_command
from tests.support.shifts import get_error

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture(scope="module")
def ssl_context(authority):
    ssl_context = ssl.create_default_context()
    authority.configure_trust(ssl_context)
    return ssl_context


@pytest.fixture(scope="module")
def tls_server(context, authority):
    certificate = authority.issue_cert(HOST)
    with (
        certificate.cert_chain_pems[0].tempfile() as certfile,
        certificate.private_key_pem.tempfile() as keyfile,
        run_serve_command(
            context.settings, f"--ssl-certfile={certfile}", f"--ssl-keyfile={keyfile}"
        ) as server,
    ):
        yield server


@pytest.fixture(scope="module")
def proxied_server(context):
    with run_serve_command(context.settings, FORWARDED_ALLOW_IPS=HOST) as server:
        yield server


@pytest.fixture
async def https_login(tls_server, ssl_context, driver):
    url = f"https://{HOST}:{tls_server.port}"
    async with httpx.AsyncClient(base_url=url, verify=ssl_context, trust_env=False) as client:
        return await post_login(client, driver)


def get_health(server, headers=None):
    return httpx.get(f"{server.url}/health", headers=headers, timeout=30, trust_env=False)


async def open_websocket(server, headers=None):
    async with (
        aiohttp.ClientSession(server.url, headers=headers) as session,
        session.ws_connect(SOCKET_PATH) as websocket,
    ):
        return await websocket.receive_str()


async def test_driver_signs_in_over_https(https_login, driver):
    assert https_login.json()["user"]["id"] == str(driver.id)


async def test_socket_signs_in_over_wss(tls_server, ssl_context, https_login):
    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(ssl=ssl_context)) as session:
        socket = socketio.AsyncClient(http_session=session, handle_sigint=False)
        await socket.connect(
            f"https://{HOST}:{tls_server.port}",
            auth={"token": https_login.json()["accessToken"]},
            transports=["websocket"],
            wait_timeout=10,
        )
        namespaces = list(socket.namespaces)
        await socket.disconnect()

    assert namespaces == ["/"]


def test_tls_port_does_not_answer_plain_http(tls_server):
    with pytest.raises(httpx.TransportError):
        get_health(tls_server)


def test_plain_http_is_refused(proxied_server):
    assert get_error(get_health(proxied_server)) == (403, "tls_required")


async def test_plain_websocket_is_refused(proxied_server):
    with pytest.raises(aiohttp.WSServerHandshakeError, match="403"):
        await open_websocket(proxied_server)


def test_https_reported_by_a_trusted_proxy_is_accepted(proxied_server):
    assert get_health(proxied_server, PROXY_HEADERS).status_code == 200


async def test_wss_reported_by_a_trusted_proxy_is_accepted(proxied_server):
    assert "sid" in await open_websocket(proxied_server, PROXY_HEADERS)


def test_http_reported_by_a_trusted_proxy_is_refused(proxied_server):
    response = get_health(proxied_server, {"X-Forwarded-Proto": "http"})

    assert get_error(response) == (403, "tls_required")


def test_https_reported_by_an_untrusted_address_is_refused(context):
    with run_serve_command(context.settings, FORWARDED_ALLOW_IPS="192.0.2.1") as server:
        response = get_health(server, PROXY_HEADERS)

    assert get_error(response) == (403, "tls_required")
