from uuid import uuid4

from apps.catalog.models import Bookmark
from tests.catalog.factories import BookmarkFactory, ProductFactory


def list_codes(api, parameters=None):
    return [product["code"] for product in api.get("/bookmarks", parameters).json()["results"]]


def test_put_bookmarks_product(customer_api):
    product = ProductFactory()

    customer_api.put(f"/bookmarks/{product.id}")

    assert customer_api.get(f"/products/{product.id}").json()["isBookmarked"] is True


def test_repeated_put_keeps_one_bookmark(customer_api, customer):
    bookmark = BookmarkFactory(user=customer)

    response = customer_api.put(f"/bookmarks/{bookmark.product_id}")

    assert (response.status_code, Bookmark.objects.count()) == (204, 1)


def test_put_returns_404_for_unknown_product(customer_api):
    assert customer_api.put(f"/bookmarks/{uuid4()}").status_code == 404


def test_delete_removes_only_own_bookmark(customer_api, customer, manager):
    product = BookmarkFactory(user=customer).product
    other_bookmark = BookmarkFactory(user=manager, product=product)

    customer_api.delete(f"/bookmarks/{product.id}")

    assert list(Bookmark.objects.all()) == [other_bookmark]


def test_list_has_own_bookmarks_latest_first(customer_api, customer, manager):
    BookmarkFactory(user=customer, product__code="A", product__is_archived=True)
    BookmarkFactory(user=manager, product__code="B")
    BookmarkFactory(user=customer, product__code="C")

    assert list_codes(customer_api) == ["C", "A"]


def test_cursor_continues_list(customer_api, customer):
    oldest, *_ = BookmarkFactory.create_batch(21, user=customer)
    cursor = customer_api.get("/bookmarks").json()["nextCursor"]

    assert list_codes(customer_api, {"cursor": cursor}) == [oldest.product.code]


def test_list_query_count(customer_api, customer):
    BookmarkFactory.create_batch(3, user=customer)

    assert customer_api.get("/bookmarks").query_count == 2
