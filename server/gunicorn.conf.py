"""Serves HTTP in production. Set the process count with WEB_CONCURRENCY or --workers."""

import gc

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
threads = 4
# Longer than the proxy's upstream keepalive_timeout, so the proxy never reuses a closed connection.
keepalive = 75
# Processes are managed by signals. Instances of one user would share the control socket's path.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # The ORM allocates thousands of short-lived objects per request. By default, that would run
    # the cycle collector several times per request, partly over the loaded modules.
    gc.freeze()
    gc.set_threshold(20_000)
