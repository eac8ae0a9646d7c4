from rest_framework import serializers

from apps.common.serializers import Serializer


class UploadSerializer(Serializer):
    # inspect_upload refuses an empty file with its own message.
    file = serializers.FileField(
        allow_empty_file=True, error_messages={"required": "Choose a file."}
    )
    name = serializers.CharField(
        required=False,
        allow_blank=True,
        help_text="Replaces the part's file name, which phones send percent-encoded.",
    )


class StoredFileSerializer(Serializer):
    id = serializers.UUIDField()
    fileName = serializers.CharField(source="file_name")
    mimeType = serializers.CharField(source="mime_type")
    sizeBytes = serializers.IntegerField(source="size_bytes")


class AttachmentSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(source="file_name")
    mime = serializers.CharField(source="mime_type")
    sizeBytes = serializers.IntegerField(source="size_bytes")
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    hasThumbnail = serializers.BooleanField(source="has_thumbnail")
