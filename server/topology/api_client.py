from collections.abc import Mapping
from uuid import uuid4

import httpx

from config.settings.environment import SERVER_DIRECTORY
from topology.processes import LOOPBACK_ADDRESS

PHOTO_DIRECTORY = SERVER_DIRECTORY.parent / "test" / "fixtures" / "photos"
# The longest that the API may take to answer, whatever has failed.
RESPONSE_TIMEOUT_SECONDS = 25


class ApiClient(httpx.Client):
    """Calls the API as its TLS proxy would."""

    def __init__(self, port: int) -> None:
        super().__init__(
            base_url=f"http://{LOOPBACK_ADDRESS}:{port}",
            headers={"X-Forwarded-Proto": "https"},
            timeout=RESPONSE_TIMEOUT_SECONDS,
            trust_env=False,
            # No request uses TLS, and loading certificates for hundreds of clients takes seconds.
            verify=False,
        )

    def post_scan(self, photo: bytes, fields: Mapping[str, object] | None = None) -> httpx.Response:
        files = {"image": ("photo.jpg", photo)}
        return self.post("/v1/scans", data=fields or build_scan_fields(), files=files)

    def is_ready(self) -> bool:
        try:
            return self.get("/health").is_success
        except httpx.TransportError:
            return False


def build_scan_fields(**overrides: object) -> dict[str, object]:
    return {
        "scanId": str(uuid4()),
        "customerId": str(uuid4()),
        "bodySite": "arm",
        "hoursSinceNoticed": 3,
        "symptoms": ["itch"],
        **overrides,
    }
