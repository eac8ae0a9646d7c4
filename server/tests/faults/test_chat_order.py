"""Four senders on two server processes, whose connections are cut at random."""

import random
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.support.clients import ApiClient, ChatClient

MESSAGES_PER_SENDER = 250
MAX_ATTEMPTS_PER_SENDER = 400
CUT_PROBABILITY = 0.08


def send_messages(client):
    for _ in range(MAX_ATTEMPTS_PER_SENDER):
        client.send_next_message(is_cut=random.random() < CUT_PROBABILITY)
        if len(client.acknowledged_ids) == MESSAGES_PER_SENDER:
            return


@pytest.fixture(scope="module")
def clients(deployment, summary_lines):
    company = deployment.companies.pop()
    clients = [
        ChatClient(ApiClient(deployment.api_url, member), deployment.socket_ports, company["id"])
        for member in [company["manager"], *company["customers"]]
    ]
    with ThreadPoolExecutor(len(clients)) as executor:
        list(executor.map(send_messages, clients))
    for client in clients:
        client.ping()
        client.close()
    cut_count = sum(client.connection_count - 1 for client in clients)
    summary_lines.append(f"chat: {len(clients[0].message_ids)} messages, {cut_count} cuts")
    return clients


@pytest.fixture(scope="module")
def stored_ids(deployment, clients):
    return deployment.select_column(
        "SELECT id FROM chat_chatmessage WHERE company_id = %s ORDER BY sequence_number",
        clients[0].company_id,
    )


def test_each_message_is_stored_once(stored_ids):
    assert len(stored_ids) == 1000


def test_each_client_has_every_message_in_order(clients, stored_ids):
    assert [client.message_ids for client in clients] == [stored_ids] * 4


@pytest.mark.parametrize("sender_index", range(4))
def test_messages_keep_their_senders_order(clients, stored_ids, sender_index):
    sent_ids = clients[sender_index].acknowledged_ids

    assert sorted(sent_ids, key=stored_ids.index) == sent_ids
