"""Building and sending the request of an example."""

import json
import re
from pathlib import Path
from urllib.parse import quote

from tests.contract.examples import EXAMPLES
from tests.factories.media import create_image_bytes, post_file

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
OPERATIONS = [
    f"{method.upper()} {path}"
    for path, item in OPENAPI_DOCUMENT["paths"].items()
    for method in item
]
UPLOAD_OPERATION = "POST /media"


def fill_placeholders(template, values):
    match template:
        case dict():
            return {key: fill_placeholders(item, values) for key, item in template.items()}
        case list():
            return [fill_placeholders(item, values) for item in template]
        case str():
            return template.format_map(values)
    return template


def build_request(dataset, operation):
    """Return the example's `path` parameters, `query` and `body`, with the data set's ids."""
    example = EXAMPLES[operation]
    path = {name: f"{{{name}}}" for name in re.findall(r"\{(\w+)\}", operation)} | example.path
    request = {"path": path, "query": example.query, "body": example.body}
    return fill_placeholders(request, dataset.values)


def send_request(client, operation, request):
    if operation == UPLOAD_OPERATION:
        return post_file(client, create_image_bytes())
    method, path_template = operation.split()
    path = {name: quote(str(value), safe="") for name, value in request["path"].items()}
    return client.request(
        method,
        path_template.format_map(path),
        params=request["query"],
        # The client's own encoder refuses NaN and lone surrogates.
        content=None if request["body"] is None else json.dumps(request["body"]),
        headers={"Content-Type": "application/json"},
    )


def send_example(dataset, operation, client=None):
    return send_request(
        client or get_sender(dataset, operation), operation, build_request(dataset, operation)
    )


def get_sender(dataset, operation):
    return getattr(dataset, EXAMPLES[operation].sender)
