from tests.access.matrix import AccessCase, ApiRequest, expect_app_users
from tests.catalog.factories import ProductFactory


def build_bookmark_request(tenant):
    return ApiRequest(f"/bookmarks/{ProductFactory().id}")


CASES = [
    AccessCase("GET /products", lambda tenant: ApiRequest("/products"), expect_app_users(200)),
    AccessCase(
        "GET /products/facets", lambda tenant: ApiRequest("/products/facets"), expect_app_users(200)
    ),
    AccessCase(
        "GET /products/{product_id}",
        lambda tenant: ApiRequest(f"/products/{ProductFactory().id}"),
        expect_app_users(200),
    ),
    AccessCase("GET /bookmarks", lambda tenant: ApiRequest("/bookmarks"), expect_app_users(200)),
    AccessCase("PUT /bookmarks/{product_id}", build_bookmark_request, expect_app_users(204)),
    AccessCase("DELETE /bookmarks/{product_id}", build_bookmark_request, expect_app_users(204)),
]
