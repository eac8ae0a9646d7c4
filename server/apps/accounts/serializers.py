from rest_framework import serializers

from apps.accounts.models import Role
from apps.common.serializers import Serializer


class LoginSerializer(Serializer):
    email = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=1024, trim_whitespace=False)


class RefreshSerializer(Serializer):
    refresh = serializers.CharField(max_length=2048)


class LogoutSerializer(Serializer):
    refresh = serializers.CharField(max_length=2048, required=False)


class ForgotPasswordSerializer(Serializer):
    email = serializers.EmailField(max_length=254)


class TokenPairSerializer(Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class CompanySummarySerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class AuthorSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)


class ManagerSerializer(Serializer):
    id = serializers.UUIDField(source="manager_id")
    name = serializers.CharField(source="manager__name")
    email = serializers.CharField(source="manager__email")


class NotificationSettingsSerializer(Serializer):
    notifyOrders = serializers.BooleanField(source="notify_orders")
    notifyInquiries = serializers.BooleanField(source="notify_inquiries")


class MeSerializer(Serializer):
    id = serializers.UUIDField(source="user.id")
    email = serializers.CharField(source="user.email")
    name = serializers.CharField(source="user.name")
    role = serializers.ChoiceField(Role.choices, source="user.role")
    notifyOrders = serializers.BooleanField(source="user.notify_orders")
    notifyInquiries = serializers.BooleanField(source="user.notify_inquiries")
    companyId = serializers.UUIDField(source="user.company_id", allow_null=True, required=False)
    managedCompanyIds = serializers.ListField(
        source="user.managed_company_ids", child=serializers.UUIDField(), required=False
    )
    company = CompanySummarySerializer(allow_null=True)
    manager = ManagerSerializer(allow_null=True)
    managedCompanies = CompanySummarySerializer(source="managed_companies", many=True)
