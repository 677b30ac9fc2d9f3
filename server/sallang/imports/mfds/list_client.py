"""Download of the official list of pet-friendly restaurants from the MFDS."""

import httpx

from sallang.imports.errors import ImportFailedError

DOWNLOAD_URL = "https://www.foodsafetykorea.go.kr/portal/petKorea/downloadExcel.do"
MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024
_TIMEOUT_SECONDS = 60
_USER_AGENT = "Sallang/1.0 (daily import of the pet-friendly restaurant list)"
_ZIP_SIGNATURE = b"PK\x03\x04"


class MfdsClient:
    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self._client = httpx.Client(
            transport=transport, timeout=_TIMEOUT_SECONDS, headers={"User-Agent": _USER_AGENT}
        )

    def download_workbook(self) -> bytes:
        try:
            with self._client.stream("POST", DOWNLOAD_URL) as response:
                if response.status_code != httpx.codes.OK:
                    raise ImportFailedError(f"the MFDS answered HTTP {response.status_code}")
                content = _read_content(response)
        except httpx.HTTPError as error:
            raise ImportFailedError(
                f"the MFDS download failed with {type(error).__name__}"
            ) from error
        # The site sends its HTML error page with status 200.
        if not content.startswith(_ZIP_SIGNATURE):
            content_type = response.headers.get("Content-Type", "unknown content")
            raise ImportFailedError(f"the MFDS sent {content_type} instead of an xlsx workbook")
        return content


def _read_content(response: httpx.Response) -> bytes:
    content = bytearray()
    for chunk in response.iter_bytes():
        content += chunk
        if len(content) > MAX_DOWNLOAD_BYTES:
            raise ImportFailedError(f"the MFDS download exceeds {MAX_DOWNLOAD_BYTES} bytes")
    return bytes(content)
