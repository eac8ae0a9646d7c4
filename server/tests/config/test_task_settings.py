import pytest

from config import celery_app


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("apps.notifications.tasks.deliver_notifications", "push"),
        ("apps.notifications.tasks.mail_unacknowledged_notifications", "mail"),
        ("apps.accounts.tasks.send_password_mails", "mail"),
        ("apps.imports.tasks.run_pending_import_jobs", "bulk"),
        ("apps.notifications.tasks.purge_old_notifications", "bulk"),
    ],
)
def test_task_is_routed_to_its_queue(task_name, expected_queue):
    assert celery_app.amqp.router.route({}, task_name)["queue"].name == expected_queue
