from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.catalog import selectors, services
from apps.catalog.facets import count_facets
from apps.catalog.filters import ProductFilter
from apps.catalog.search import search_products
from apps.catalog.serializers import (
    ProductCardSerializer,
    ProductFacetsSerializer,
    ProductFilterSerializer,
    ProductPageSerializer,
    ProductSearchSerializer,
    ProductSerializer,
)


class ProductListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(
        operation_id="products_list",
        parameters=[ProductSearchSerializer],
        responses=ProductPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Products that are not archived, in pages of 20: an exact code first, then by name."""
        values = ProductSearchSerializer.parse(request.query_params)
        page = values.pop("page")
        result = search_products(user=self.user, product_filter=ProductFilter(**values), page=page)
        return Response(ProductPageSerializer(result).data)


class ProductFacetsView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(parameters=[ProductFilterSerializer], responses=ProductFacetsSerializer)
    def get(self, request: Request) -> Response:
        """The filter values of a search. A value without products appears only when selected."""
        product_filter = ProductFilter(**ProductFilterSerializer.parse(request.query_params))
        return Response(ProductFacetsSerializer(count_facets(product_filter=product_filter)).data)


class ProductView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=ProductSerializer)
    def get(self, request: Request, product_id: UUID) -> Response:
        product = selectors.get_product(user=self.user, product_id=product_id)
        return Response(ProductSerializer(product).data)


class BookmarkListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=ProductCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's bookmarked products, archived ones included, latest bookmark first."""
        products = selectors.list_bookmarked_products(user=self.user)
        return self.build_page_response(products, ProductCardSerializer)


class BookmarkView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, product_id: UUID) -> Response:
        services.add_bookmark(user=self.user, product_id=product_id)
        return Response(status=204)

    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses={204: None})
    def delete(self, request: Request, product_id: UUID) -> Response:
        services.remove_bookmark(user=self.user, product_id=product_id)
        return Response(status=204)
