from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

env = environ.Env()
environ.Env.read_env(SERVER_DIRECTORY / ".env")


def require_variables(*names: str) -> None:
    if missing_names := [name for name in names if not env.str(name, default="")]:
        raise ImproperlyConfigured(
            f"Missing environment variables: {', '.join(missing_names)}. See docs/deployment.md."
        )
