import os
from typing import Any

from celery import Celery, Task
from celery.signals import task_postrun
from django.db import close_old_connections

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("millrace")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@task_postrun.connect
def release_connections(*, task: "Task[Any, Any]", **kwargs: Any) -> None:
    """Return the task's connection to the pool, which replaces it if it is broken."""
    if not task.request.is_eager:
        close_old_connections()
