"""Celery settings that do not depend on the broker's address."""

from kombu import Queue

from config.settings.backends import REDIS_TIMEOUTS

# Each task works from database rows and a periodic task picks up what is left, so a request
# never waits for an unavailable broker and no task needs its result.
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_TIMEOUTS,
    "max_retries": 0,
    # An emulated ack that times out never frees its prefetch slot, which stops the worker for good.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Celery would otherwise close the connection pool around every task. See config/celery.py.
CELERY_DB_REUSE_MAX = 1000

# Production runs one worker per queue, so that neither SMTP nor an import delays a push.
# A worker without --queues consumes all three.
CELERY_TASK_QUEUES = [Queue(name, routing_key=name) for name in ("push", "mail", "bulk")]
CELERY_TASK_DEFAULT_QUEUE = "push"
CELERY_TASK_ROUTES = {
    "apps.accounts.tasks.send_password_mails": {"queue": "mail"},
    "apps.notifications.tasks.mail_unacknowledged_notifications": {"queue": "mail"},
    "apps.imports.tasks.*": {"queue": "bulk"},
    "apps.*.tasks.purge_*": {"queue": "bulk"},
}

HOUR_SECONDS = 3600
TASK_INTERVAL_SECONDS = {
    "apps.notifications.tasks.deliver_notifications": 5,
    "apps.notifications.tasks.mail_unacknowledged_notifications": 5,
    "apps.accounts.tasks.send_password_mails": 30,
    "apps.imports.tasks.run_pending_import_jobs": 30,
    "apps.imports.tasks.purge_old_import_jobs": HOUR_SECONDS,
    "apps.accounts.tasks.purge_expired_credentials": HOUR_SECONDS,
    "apps.notifications.tasks.purge_old_notifications": HOUR_SECONDS,
    "apps.attachments.tasks.purge_unused_attachments": HOUR_SECONDS,
    "apps.attachments.tasks.purge_orphan_files": HOUR_SECONDS,
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in TASK_INTERVAL_SECONDS.items()
}
