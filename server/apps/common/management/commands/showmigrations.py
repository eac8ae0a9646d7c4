from typing import Any

from django.core.management.commands import showmigrations

from apps.common.database import owner_connection


class Command(showmigrations.Command):
    def execute(self, *args: Any, **options: Any) -> str | None:
        with owner_connection():
            return super().execute(*args, **options)
