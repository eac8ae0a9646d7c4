from django import template
from django.contrib.admin.templatetags.admin_urls import admin_urlname
from django.db.models import Model
from django.urls import reverse
from django.utils.html import format_html
from django.utils.safestring import SafeString

from apps.accounts.models import User
from apps.orders.models import OrderStatus
from apps.orders.quantities import format_quantity
from apps.portal.selectors.accounts import get_user_status

register = template.Library()
register.filter(format_quantity)


@register.filter
def get_page_url(record: Model, page_name: str = "change") -> str:
    return reverse(admin_urlname(record._meta, SafeString(page_name)), args=[record.pk])


@register.filter
def render_link(record: Model) -> SafeString:
    return format_html('<a class="portal-link" href="{}">{}</a>', get_page_url(record), record)


@register.simple_tag
def render_pill(status: str, label: str) -> SafeString:
    """`status` selects the colors in layout.css."""
    return format_html('<span class="portal-pill" data-status="{}">{}</span>', status, label)


@register.filter
def render_order_status(status: str) -> SafeString:
    return render_pill(status, OrderStatus(status).label)


@register.filter
def render_user_status(user: User) -> SafeString:
    status = get_user_status(user)
    return render_pill(status, status.label)
