import logging
import time
from dataclasses import dataclass
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

logger = logging.getLogger(__name__)

BROKER_RETRY_DELAY_SECONDS = 2


@dataclass
class TaskPublisher:
    """A circuit breaker: a request that queues many tasks waits for one broker timeout at most."""

    retry_at: float = 0

    def publish(self, task: "Task[Any, Any]", *args: Any) -> None:
        if time.monotonic() < self.retry_at:
            return
        try:
            task.delay(*args)
        except (BrokerError, RedisError) as error:
            self.retry_at = time.monotonic() + BROKER_RETRY_DELAY_SECONDS
            logger.error("Broker unavailable for task %s: %s", task.name, type(error).__name__)


publisher = TaskPublisher()


def enqueue_after_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """Queue `task` once the transaction commits. A broker outage is logged, not raised."""
    transaction.on_commit(lambda: publisher.publish(task, *args), robust=True)
