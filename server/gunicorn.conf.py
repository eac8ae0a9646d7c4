"""Serves HTTP in production. Set the process count with WEB_CONCURRENCY or --workers."""

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
threads = 4
