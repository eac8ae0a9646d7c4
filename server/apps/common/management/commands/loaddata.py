from typing import Any

from django.core.management.commands import loaddata

from apps.common.database import owner_connection


class Command(loaddata.Command):
    def execute(self, *args: Any, **options: Any) -> str | None:
        with owner_connection():
            return super().execute(*args, **options)
