from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.api import UserApiView
from apps.accounts.models import Role
from apps.accounts.permissions import allow_roles
from apps.downloads import selectors, services, serving
from apps.downloads.serializers import (
    DownloadCreateSerializer,
    DownloadSerializer,
    DownloadUpdateSerializer,
    FileQuerySerializer,
    WithdrawnDownloadsSerializer,
)


class FileView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(
        parameters=[
            OpenApiParameter("kind", location="path", enum=serving.FileKind.values),
            FileQuerySerializer,
        ],
        responses={(200, "*/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, kind: str, file_id: UUID) -> FileResponse:
        query = FileQuerySerializer.parse(request.query_params)
        file = serving.get_stored_file(user=self.user, kind=kind, file_id=file_id)
        if query["thumbnail"]:
            return serving.build_thumbnail_response(file)
        return serving.build_file_response(file)


class DownloadListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=DownloadSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's download history, latest first."""
        downloads = selectors.list_downloads(user=self.user)
        return self.build_page_response(downloads, DownloadSerializer)

    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(
        request=DownloadCreateSerializer,
        responses={200: DownloadSerializer, 201: DownloadSerializer},
    )
    def post(self, request: Request) -> Response:
        """Record a completed download. A repeated `clientId` returns the stored row with 200."""
        values = DownloadCreateSerializer.parse(request.data)
        download, is_created = services.record_download(user=self.user, **values)
        return Response(DownloadSerializer(download).data, status=201 if is_created else 200)


class WithdrawnDownloadListView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(responses=WithdrawnDownloadsSerializer)
    def get(self, request: Request) -> Response:
        """Every history row whose local copy must be deleted, without pagination."""
        downloads = selectors.list_withdrawn_downloads(user=self.user)
        return Response(WithdrawnDownloadsSerializer({"results": downloads}).data)


class DownloadView(UserApiView):
    @allow_roles(Role.CUSTOMER, Role.MANAGER)
    @extend_schema(request=DownloadUpdateSerializer, responses=DownloadSerializer)
    def patch(self, request: Request, download_id: UUID) -> Response:
        """Record "Download again": the row takes the current time and the source's details."""
        values = DownloadUpdateSerializer.parse(request.data)
        download = services.record_repeated_download(
            user=self.user, download_id=download_id, **values
        )
        return Response(DownloadSerializer(download).data)
