from typing import Any

from celery import Task
from django.db import transaction


def enqueue_after_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """Queue `task` once the transaction commits. A broker outage is logged, not raised."""
    transaction.on_commit(lambda: task.delay(*args), robust=True)
