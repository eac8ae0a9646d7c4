from typing import Any

from rest_framework import serializers

from apps.attachments.serializers import StoredFileSerializer
from apps.catalog.validation import MAX_VALUE_COUNT
from apps.common.serializers import Serializer

MAX_QUERY_LENGTH = 200
MAX_PAGE = 100_000


class ProductFilterSerializer(Serializer):
    q = serializers.CharField(
        source="query", required=False, allow_blank=True, max_length=MAX_QUERY_LENGTH
    )
    industry = serializers.ListField(
        source="industries",
        child=serializers.CharField(allow_blank=True),
        required=False,
        max_length=MAX_VALUE_COUNT,
    )
    application = serializers.ListField(
        source="applications",
        child=serializers.CharField(allow_blank=True),
        required=False,
        max_length=MAX_VALUE_COUNT,
    )
    char = serializers.ListField(
        source="characteristics",
        child=serializers.RegexField(
            r"^[^:]+:.",
            allow_blank=True,
            error_messages={"invalid": "Write a characteristic as Name:Value."},
        ),
        required=False,
        max_length=MAX_VALUE_COUNT,
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Drop blank values, so that `industry=` means no filter."""
        return {
            name: tuple(filter(None, value)) if isinstance(value, list) else value
            for name, value in attrs.items()
        }


class ProductSearchSerializer(ProductFilterSerializer):
    page = serializers.IntegerField(default=1, min_value=1, max_value=MAX_PAGE)


class ProductSummarySerializer(Serializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = serializers.CharField()
    form = serializers.CharField()
    isArchived = serializers.BooleanField(source="is_archived")


class ProductCardSerializer(ProductSummarySerializer):
    industries = serializers.ListField(child=serializers.CharField())
    applications = serializers.ListField(child=serializers.CharField())
    isBookmarked = serializers.BooleanField(source="is_bookmarked")


class ProductPageSerializer(Serializer):
    results = ProductCardSerializer(many=True)
    totalCount = serializers.IntegerField(source="total_count")
    page = serializers.IntegerField()


class TechFileSerializer(StoredFileSerializer):
    productId = serializers.UUIDField(source="product_id")
    title = serializers.CharField()
    fileType = serializers.CharField(source="file_type", help_text="The extension, such as `pdf`.")
    version = serializers.IntegerField()
    updatedAt = serializers.DateTimeField(source="updated_at")


class ProductSerializer(ProductCardSerializer):
    description = serializers.CharField()
    searchTerms = serializers.ListField(source="search_terms", child=serializers.CharField())
    characteristics = serializers.DictField(
        source="sorted_characteristics", child=serializers.CharField()
    )
    techFiles = TechFileSerializer(source="tech_files", many=True)


class FacetValueSerializer(Serializer):
    value = serializers.CharField()
    count = serializers.IntegerField(
        help_text="Products with this value that match the query and every other facet's filter."
    )


class CharacteristicFacetSerializer(Serializer):
    name = serializers.CharField()
    values = FacetValueSerializer(many=True)


class ProductFacetsSerializer(Serializer):
    totalCount = serializers.IntegerField(source="total_count")
    industries = FacetValueSerializer(many=True)
    applications = FacetValueSerializer(many=True)
    characteristics = CharacteristicFacetSerializer(many=True)
