import httpx
import pytest


@pytest.fixture
def create_http_client():
    """Return a function that builds a client answering with `responses`, and its request log."""

    def create_client(*responses):
        requests = []

        def handle_request(request):
            requests.append(request)
            response = responses[min(len(requests), len(responses)) - 1]
            if isinstance(response, Exception):
                raise response
            return response

        return httpx.Client(transport=httpx.MockTransport(handle_request)), requests

    return create_client


@pytest.fixture
def load_recording(data_directory):
    def load_response(file_name, status_code=200):
        content = (data_directory / "weather" / file_name).read_bytes()
        return httpx.Response(status_code, content=content)

    return load_response
