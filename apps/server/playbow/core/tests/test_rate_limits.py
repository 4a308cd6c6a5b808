from test_support.clients import create_client


def request_code(forwarded_for):
    return create_client().post(
        "/auth/email/start", {"email": "ana@example.com"}, HTTP_X_FORWARDED_FOR=forwarded_for
    )


def test_forwarded_header_is_ignored_without_proxy(set_rate_limit):
    set_rate_limit("sign_in_code_per_ip", "1/hour")
    request_code("192.0.2.1")

    assert request_code("192.0.2.2").status_code == 429


def test_forged_forwarded_prefix_is_ignored_behind_proxy(set_rate_limit, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    set_rate_limit("sign_in_code_per_ip", "1/hour")
    request_code("192.0.2.1, 198.51.100.7")

    assert request_code("192.0.2.2, 198.51.100.7").status_code == 429


def test_clients_behind_proxy_are_counted_separately(set_rate_limit, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    set_rate_limit("sign_in_code_per_ip", "1/hour")
    request_code("198.51.100.7")

    assert request_code("198.51.100.8").status_code == 204


def test_refusal_states_when_to_retry(set_rate_limit):
    set_rate_limit("sign_in_code_per_ip", "1/hour")
    request_code("")

    assert request_code("").json()["message"] == "Too many attempts. Try again in 60 min."
