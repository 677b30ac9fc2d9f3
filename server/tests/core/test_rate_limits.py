from datetime import timedelta

import pytest
from fastapi import Request

from sallang.core.errors import RateLimitError
from sallang.core.rate_limits import RateLimit, enforce_rate_limit, get_client_network

LIMIT = RateLimit("example", 1, timedelta(minutes=10))


@pytest.fixture
def count_request(session, settings, clock):
    start_time = clock.get_current_time()

    def count_request(subject="first", elapsed_minutes=0):
        current_time = start_time + timedelta(minutes=elapsed_minutes)
        try:
            enforce_rate_limit(session, settings, LIMIT, subject, current_time)
        except RateLimitError as error:
            return error
        return None

    return count_request


def test_refusal_says_when_to_retry(count_request):
    count_request()

    assert count_request(elapsed_minutes=4).headers == {"Retry-After": "360"}


def test_count_restarts_after_the_window(count_request):
    count_request()

    assert count_request(elapsed_minutes=10) is None


def test_subjects_are_counted_separately(count_request):
    count_request("first")

    assert count_request("second") is None


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1234", "2001:db8::/64"),
    ],
)
def test_client_is_identified_by_its_subscriber_network(host, expected_network):
    assert get_client_network(Request({"type": "http", "client": (host, 1)})) == expected_network
