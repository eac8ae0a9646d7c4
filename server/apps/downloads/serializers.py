from rest_framework import serializers

from apps.attachments.serializers import StoredFileSerializer
from apps.common.serializers import ClientIdField, Serializer
from apps.downloads.models import SourceType
from apps.downloads.sources import SourceFile, get_source_version


class FileQuerySerializer(Serializer):
    thumbnail = serializers.BooleanField(
        default=False, help_text="Serve the JPEG thumbnail of an attachment that has one."
    )


class DownloadUpdateSerializer(Serializer):
    localUri = serializers.CharField(
        source="local_uri",
        required=False,
        allow_blank=True,
        max_length=1000,
        help_text="The local copy's path, relative to the app's document directory.",
    )
    version = serializers.IntegerField(
        required=False, min_value=1, help_text="The downloaded version; by default the current one."
    )


class DownloadCreateSerializer(DownloadUpdateSerializer):
    clientId = ClientIdField(required=False)
    sourceType = serializers.ChoiceField(SourceType.choices, source="source_type")
    sourceId = serializers.UUIDField(source="source_id")


class CurrentFileSerializer(StoredFileSerializer):
    version = serializers.SerializerMethodField()

    def get_version(self, file: SourceFile) -> int:
        return get_source_version(file)


class LocalCopySerializer(Serializer):
    id = serializers.UUIDField()
    sourceType = serializers.ChoiceField(SourceType.choices, source="source_type")
    sourceId = serializers.UUIDField(source="source_id")
    localUri = serializers.CharField(source="local_uri")


class WithdrawnDownloadsSerializer(Serializer):
    results = LocalCopySerializer(many=True)


class DownloadSerializer(LocalCopySerializer, StoredFileSerializer):
    title = serializers.CharField()
    sourceLabel = serializers.CharField(
        source="source_label", help_text="The product's name or the order's number."
    )
    version = serializers.IntegerField()
    downloadedAt = serializers.DateTimeField(source="downloaded_at")
    isWithdrawn = serializers.BooleanField(source="is_withdrawn")
    hasNewerVersion = serializers.BooleanField(source="has_newer_version")
    currentFile = CurrentFileSerializer(
        source="current_file",
        allow_null=True,
        help_text="What a new download would fetch; null when withdrawn.",
    )
