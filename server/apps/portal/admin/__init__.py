"""Each module registers one list, and the pages that its rows open."""

from django.contrib import admin
from django.contrib.auth import admin as auth_admin  # noqa: F401 (registers Group)
from django.contrib.auth.models import Group

from apps.portal.admin import companies, deletion_requests, orders, products, users

__all__ = ["companies", "deletion_requests", "orders", "products", "users"]

# A user's role decides what they may do.
admin.site.unregister(Group)
