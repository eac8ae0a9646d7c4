"""Each context manager applies one fault to the deployment, and repairs it on exit."""

import signal
from contextlib import contextmanager


@contextmanager
def stop_services(*services):
    for service in services:
        service.stop()
    try:
        yield
    finally:
        for service in services:
            service.start()


@contextmanager
def freeze_process(process):
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)


FAULTS = {
    "api_killed": lambda deployment: stop_services(deployment.api),
    "sockets_killed": lambda deployment: stop_services(*deployment.socket_servers),
    "worker_killed": lambda deployment: stop_services(deployment.workers["push"]),
    "redis_killed": lambda deployment: stop_services(deployment.redis),
    "redis_frozen": lambda deployment: freeze_process(deployment.redis),
    "postgresql_restarted": lambda deployment: stop_services(deployment.postgresql),
    "smtp_stopped": lambda deployment: stop_services(deployment.mailbox),
}
