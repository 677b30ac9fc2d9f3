"""The response of a frequently called read."""

from fastapi import Response

from sallang.core.schemas import ApiModel


def create_json_response(body: ApiModel) -> Response:
    """Serialise `body` here. FastAPI would switch to another thread to validate it again.

    The route declares the type of `body` as its `response_model`.
    """
    return Response(body.model_dump_json(), media_type="application/json")
