from tests.access.matrix import AccessCase, ApiRequest, expect_app_users
from tests.support.files import build_upload

CASES = [
    AccessCase(
        "POST /attachments",
        lambda tenant: ApiRequest("/attachments", {"file": build_upload()}, format="multipart"),
        expect_app_users(201),
    )
]
