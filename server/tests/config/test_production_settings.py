import secrets
import subprocess
import sys

import pytest

from config.settings.environment import SERVER_DIRECTORY

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///millrace",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://portal.example",
}


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=ENVIRONMENT | variables,
        capture_output=True,
        text=True,
    )


def load_settings(**variables):
    return run_python("-m", "config.settings.production", **variables)


def test_deployment_checks_pass():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


def test_error_names_every_missing_variable():
    result = load_settings(SECRET_KEY="", REDIS_URL="")

    assert "Missing environment variables: REDIS_URL, SECRET_KEY." in result.stderr


def test_bucket_requires_its_credentials():
    result = load_settings(S3_BUCKET="millrace")

    assert "S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY" in result.stderr


@pytest.mark.parametrize(
    "public_url", ["http://portal.example", "portal.example", "https://portal.example/api"]
)
def test_public_url_is_refused(public_url):
    assert "PUBLIC_URL must be https://" in load_settings(PUBLIC_URL=public_url).stderr


def test_http_is_accepted_on_loopback():
    assert load_settings(PUBLIC_URL="http://127.0.0.1:8000").returncode == 0
