"""Loads the demo data into an empty database: `python -m dev.demo`."""

import django

django.setup()

from apps.accounts.models import User  # noqa: E402
from apps.common.database import system_scope  # noqa: E402
from apps.notifications.models import Notification  # noqa: E402
from dev.demo.accounts import create_accounts  # noqa: E402
from dev.demo.catalog import create_catalog  # noqa: E402
from dev.demo.chat import create_chat  # noqa: E402
from dev.demo.inquiries import create_inquiries  # noqa: E402
from dev.demo.meetings import create_meetings  # noqa: E402
from dev.demo.orders import create_orders  # noqa: E402


@system_scope()
def load_demo_data() -> None:
    if User.objects.exists():
        return
    accounts = create_accounts()
    create_catalog(accounts)
    create_orders(accounts)
    create_meetings(accounts)
    create_inquiries(accounts)
    create_chat(accounts)
    # The demo's history is in the past, so it alerts nobody.
    Notification.objects.all().delete()


load_demo_data()
