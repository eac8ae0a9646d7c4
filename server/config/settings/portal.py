"""Appearance and navigation of the web portal."""

from typing import Any

from django.templatetags.static import static
from django.urls import reverse_lazy

LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"
FORMAT_MODULE_PATH = "apps.portal.formats"

# The title, Material Symbols icon and URL name of each link, by group.
SIDEBAR_LINKS = {
    "": [("Home", "home", "admin:index")],
    "Sales": [
        ("Orders", "package_2", "admin:orders_order_changelist"),
        ("Lot search", "barcode", "portal_lot_search"),
        ("Products", "science", "admin:catalog_product_changelist"),
    ],
    "People": [
        ("Companies", "domain", "admin:accounts_company_changelist"),
        ("Users", "group", "admin:accounts_user_changelist"),
        ("Deletion requests", "person_remove", "admin:privacy_deletionrequest_changelist"),
    ],
    "Data": [
        ("Import and export", "swap_vert", "admin:imports_importjob_changelist"),
        ("API keys", "key", "admin:integration_apikey_changelist"),
    ],
}

UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Millrace",
    "SITE_HEADER": "Millrace",
    "SITE_SUBHEADER": "Administration",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("common/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("common/logo.svg")}],
    "STYLES": [
        lambda request: static("portal/layout.css"),
        lambda request: static("portal/forms.css"),
    ],
    "THEME": "light",
    "BORDER_RADIUS": "8px",
    "COLORS": {
        "primary": {
            "50": "#F3F8FF",
            "100": "#E8F3FF",
            "200": "#C9E0FF",
            "300": "#A9D4FF",
            "400": "#6BA3F5",
            "500": "#3B7DE8",
            "600": "#1B5FD6",
            "700": "#174FB3",
            "800": "#15418F",
            "900": "#12326B",
            "950": "#0C1B33",
        },
        "font": {"subtle-light": "#60646C", "important-light": "#0C1B33"},
    },
    "LOGIN": {"form": "apps.portal.forms.authentication.SignInForm"},
    "DASHBOARD_CALLBACK": "apps.portal.pages.home.add_home_context",
    "SIDEBAR": {
        "navigation": [
            {
                "title": group_title,
                "items": [
                    {"title": title, "icon": icon, "link": reverse_lazy(url_name)}
                    for title, icon, url_name in links
                ],
            }
            for group_title, links in SIDEBAR_LINKS.items()
        ]
    },
}
