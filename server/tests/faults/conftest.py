import shutil
import signal
import tempfile
from pathlib import Path

import pytest

from tests.faults.support.clients import ApiClient
from tests.faults.support.deployment import run_deployment

RUN_TIMEOUT_SECONDS = 900
SUMMARY_LINES = pytest.StashKey[list]()


def pytest_configure(config):
    config.stash[SUMMARY_LINES] = []
    # KeyboardInterrupt makes pytest run the finalizers that stop the processes.
    for signal_number in (signal.SIGTERM, signal.SIGHUP, signal.SIGALRM):
        signal.signal(signal_number, signal.default_int_handler)
    signal.alarm(RUN_TIMEOUT_SECONDS)


def pytest_terminal_summary(terminalreporter, config):
    for line in config.stash[SUMMARY_LINES]:
        terminalreporter.write_line(line)


@pytest.fixture(scope="session")
def summary_lines(pytestconfig):
    return pytestconfig.stash[SUMMARY_LINES]


@pytest.fixture(scope="session")
def deployment(request, summary_lines):
    directory = Path(tempfile.mkdtemp(prefix="millrace-faults-"))
    # PostgreSQL may run as another user.
    directory.chmod(0o711)
    with run_deployment(directory) as deployment:
        yield deployment
    if request.session.testsfailed:
        summary_lines.append(f"The processes' logs are in {directory}")
    else:
        shutil.rmtree(directory)


@pytest.fixture
def company(deployment):
    return deployment.companies.pop()


@pytest.fixture
def customer_api(deployment, company):
    return ApiClient(deployment.api_url, company["customers"][0])
