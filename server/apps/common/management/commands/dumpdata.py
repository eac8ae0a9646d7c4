from typing import Any

from django.core.management.commands import dumpdata

from apps.common.database import owner_connection


class Command(dumpdata.Command):
    def execute(self, *args: Any, **options: Any) -> str | None:
        with owner_connection():
            return super().execute(*args, **options)
