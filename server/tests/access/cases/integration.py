from tests.access.matrix import AccessCase, ApiRequest, expect_public

# These routes take an API key only; tests/integration/test_authentication.py covers the keys.
CASES = [
    AccessCase(operation, lambda tenant, url=url: ApiRequest(url), expect_public(401))
    for operation, url in {
        "GET /integration/orders": "/integration/orders",
        "PUT /integration/orders/{number}": "/integration/orders/SO-1",
        "POST /integration/orders/{number}/documents": "/integration/orders/SO-1/documents",
        "POST /integration/positions": "/integration/positions",
    }.items()
]
