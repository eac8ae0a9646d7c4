"""The production processes, with a PostgreSQL cluster and a Redis of their own, on loopback."""

import json
import os
import secrets
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psycopg
import redis
import requests

from tests.faults.support.processes import HOST, Process, find_free_port
from tests.faults.support.smtp import Mailbox

SERVER_DIRECTORY = Path(__file__).resolve().parents[3]
# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else None


def build_probe(check, error_type):
    def is_ready():
        try:
            check()
        except error_type:
            return False
        return True

    return is_ready


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.storage_directory = directory / "files"
        self.mailbox = Mailbox()
        self.api_port = find_free_port()
        self.socket_ports = [find_free_port(), find_free_port()]
        self.api_url = f"http://{HOST}:{self.api_port}"
        database_port, redis_port = find_free_port(), find_free_port()
        self.database_url = f"postgresql://millrace@{HOST}:{database_port}/postgres"
        self.redis_url = f"redis://{HOST}:{redis_port}"
        self.environment = {
            "PATH": os.environ["PATH"],
            "C_FORCE_ROOT": "1",
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.api_url,
            "EMAIL_URL": f"smtp://{HOST}:{self.mailbox.port}",
            "STORAGE_DIRECTORY": str(self.storage_directory),
            "S3_BUCKET": "",
        }
        self.postgresql = self.create_postgresql(database_port)
        self.redis = self.create_redis(redis_port)
        self.api = self.create_gunicorn("api", self.api_port)
        self.socket_servers = [self.create_uvicorn(port) for port in self.socket_ports]
        self.workers = {queue: self.create_worker(queue) for queue in ("push", "mail", "bulk")}
        beat_arguments = ["celery", "--app=config", "beat", f"--schedule={directory}/schedule"]
        self.beat = self.create_python_process("beat", beat_arguments, lambda: True)

    def create_postgresql(self, port):
        data_directory = self.directory / "postgresql"
        data_directory.mkdir()
        if POSTGRESQL_USER:
            shutil.chown(data_directory, POSTGRESQL_USER)
        programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        options = {"user": POSTGRESQL_USER, "cwd": data_directory}
        initdb = [programs / "initdb", "-D.", "-Umillrace", "-Atrust", "-EUTF8", "--no-sync"]
        subprocess.check_output(initdb, **options)
        return Process(
            [programs / "postgres", "-D.", f"-h{HOST}", f"-p{port}", "--unix-socket-directories="],
            log_path=self.directory / "postgresql.log",
            is_ready=build_probe(lambda: self.select_column("SELECT 1"), psycopg.OperationalError),
            # Immediate shutdown, so the next start runs crash recovery.
            stop_signal=signal.SIGQUIT,
            **options,
        )

    def create_redis(self, port):
        def ping_redis():
            with redis.Redis.from_url(self.redis_url) as client:
                client.ping()

        return Process(
            ["redis-server", "--bind", HOST, "--port", port, "--save", ""],
            log_path=self.directory / "redis.log",
            is_ready=build_probe(ping_redis, redis.RedisError),
            cwd=self.directory,
        )

    def create_python_process(self, name, arguments, is_ready, **options):
        return Process(
            [sys.executable, "-m", *arguments],
            log_path=self.directory / f"{name}.log",
            is_ready=is_ready,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            **options,
        )

    def create_http_process(self, name, arguments, port, **options):
        url = f"http://{HOST}:{port}/health/live"
        is_ready = build_probe(lambda: requests.get(url, timeout=15), requests.RequestException)
        return self.create_python_process(name, arguments, is_ready, **options)

    def create_gunicorn(self, name, port, **options):
        return self.create_http_process(
            name, ["gunicorn", f"--bind={HOST}:{port}"], port, **options
        )

    def create_uvicorn(self, port):
        arguments = ["uvicorn", "config.asgi:application", f"--host={HOST}", f"--port={port}"]
        return self.create_http_process(f"sockets-{port}", arguments, port)

    def create_worker(self, queue):
        arguments = ["celery", "--app=config", "worker", f"--queues={queue}", "--concurrency=1"]
        options = [f"--hostname={queue}@%h", "--without-mingle", "--without-gossip"]
        return self.create_python_process(f"worker-{queue}", arguments + options, lambda: True)

    def run_python(self, *arguments):
        return subprocess.check_output(
            [sys.executable, *arguments], cwd=SERVER_DIRECTORY, env=self.environment, text=True
        )

    def select_column(self, sql, *parameters):
        with psycopg.connect(self.database_url) as connection:
            return [str(row[0]) for row in connection.execute(sql, parameters)]


@contextmanager
def run_deployment(directory):
    deployment = Deployment(directory)
    with ExitStack() as stack:
        for service in (deployment.postgresql, deployment.redis, deployment.mailbox):
            stack.callback(service.stop)
            service.start()
        deployment.run_python("manage.py", "migrate", "--skip-checks")
        servers = [deployment.api, *deployment.socket_servers]
        for process in [*servers, *deployment.workers.values(), deployment.beat]:
            stack.callback(process.stop)
            process.spawn()
        deployment.companies = json.loads(deployment.run_python("-m", "tests.faults.support.seed"))
        for server in servers:
            server.wait_until_ready()
        yield deployment
