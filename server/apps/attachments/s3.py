from typing import Any

from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from storages.backends.s3 import S3Storage

from apps.common.limits import MEBIBYTE


class PrivateS3Storage(S3Storage):
    """Sets no ACL and hands out no URL: every download passes the API's access checks."""

    def get_default_settings(self) -> dict[str, Any]:
        return {
            **super().get_default_settings(),  # type: ignore[no-untyped-call]
            # A larger object is spooled to a temporary file. The default, 0, never spools.
            "max_memory_size": MEBIBYTE,
            "transfer_config": TransferConfig(use_threads=False),
            # Two attempts end within the app's 15 s timeout.
            "client_config": Config(
                connect_timeout=2,
                read_timeout=5,
                retries={"total_max_attempts": 2, "mode": "standard"},
                # Several S3-compatible servers reject boto3's default trailing checksums.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        }
