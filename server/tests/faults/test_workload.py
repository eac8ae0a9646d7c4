"""Each fault interrupts a running workload, which must then receive live frames again."""

import time
from functools import cache

import pytest

from tests.faults.support.faults import FAULTS
from tests.faults.support.workload import Workload

# Longer than the connection pool's timeout and the period of the delivery task.
FAULT_SECONDS = 6
REDIS_FAULTS = ["redis_killed", "redis_frozen"]


@pytest.fixture(scope="module")
def get_workload(deployment, summary_lines):
    """Return the finished workload of a fault, which runs once for all tests."""

    @cache
    def run_workload(fault):
        workload = Workload(deployment, deployment.companies.pop())
        with workload.run():
            with FAULTS[fault](deployment):
                time.sleep(FAULT_SECONDS)
            repaired_at = time.monotonic()
        summary_lines.append(
            f"{fault}: {len(workload.inquiry_ids)} inquiries, "
            f"{len(workload.sender.acknowledged_ids)} messages, "
            f"{len(workload.error_responses)} error responses, "
            f"slowest write {max(workload.write_durations):.2f} s, "
            f"live frames {time.monotonic() - repaired_at:.0f} s after the repair"
        )
        return workload

    return run_workload


@pytest.mark.parametrize("fault", FAULTS)
def test_each_acknowledged_inquiry_is_stored_once(deployment, get_workload, fault):
    workload = get_workload(fault)

    stored_ids = deployment.select_column(
        "SELECT id FROM inquiries_inquiry WHERE company_id = %s", workload.company["id"]
    )

    assert sorted(stored_ids) == sorted(workload.inquiry_ids)


@pytest.mark.parametrize("fault", FAULTS)
def test_each_acknowledged_message_arrives_once_and_in_order(get_workload, fault):
    workload = get_workload(fault)

    assert workload.receiver.message_ids == workload.sender.acknowledged_ids


@pytest.mark.parametrize("fault", FAULTS)
def test_each_notification_reaches_the_device(get_workload, fault):
    workload = get_workload(fault)

    assert workload.device.resource_ids >= set(workload.inquiry_ids)


@pytest.mark.parametrize("fault", FAULTS)
def test_sign_in_survives(get_workload, fault):
    api = get_workload(fault).customer_api

    response = api.request("POST", "/auth/refresh", json={"refresh": api.member["refresh"]})

    assert response.status_code == 200


@pytest.mark.parametrize("fault", [fault for fault in FAULTS if fault != "postgresql_restarted"])
def test_no_write_gets_an_error_response(get_workload, fault):
    assert get_workload(fault).error_responses == []


@pytest.mark.parametrize("fault", REDIS_FAULTS)
def test_writes_finish_within_two_seconds_without_redis(get_workload, fault):
    assert max(get_workload(fault).write_durations) < 2


@pytest.mark.parametrize("fault", REDIS_FAULTS)
def test_sockets_stay_open_without_redis(get_workload, fault):
    clients = get_workload(fault).socket_clients

    assert [client.connection_count for client in clients] == [1, 1, 1]


def test_writes_get_503_without_postgresql(get_workload):
    responses = get_workload("postgresql_restarted").error_responses

    errors = {(response.status_code, response.json()["code"]) for response in responses}

    assert errors == {(503, "service_unavailable")}
