"""Sends schemathesis cases to the test server, with values of real rows mixed in."""

import os
from datetime import timedelta

import hypothesis
import requests
import schemathesis
from django.utils import timezone
from hypothesis import strategies
from schemathesis import GenerationMode

from tests.orders.factories import PDF_BYTES
from tests.support.openapi import DOCUMENT

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
REAL_VALUE_RATIO = 0.85
OTHER_TENANT_RATIO = 0.15

CONFIG = {
    "generation": {"with-security-parameters": False},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT, config=schemathesis.Config.from_dict(CONFIG))


def build_real_values(tenant):
    """Return, by parameter or property name, values that pass validation."""
    ids = {name: str(record.id) for name, record in tenant.records.items()}
    return {
        **{f"{name}_id": [record_id] for name, record_id in ids.items()},
        "file_id": [ids["document"], ids["tech_file"], ids["attachment"]],
        "companyId": [ids["company"]],
        "orderId": [ids["order"]],
        "orderLineId": [ids["order_line"]],
        "productId": [ids["product"]],
        "sourceId": [ids["document"], ids["tech_file"]],
        "attachmentIds": [[], [ids["attachment"]]],
        "ids": [[ids["notification"]]],
        "number": [tenant.records["order"].number, tenant.records["order"].app_number, "SO-NEW"],
        "customerNumber": [tenant.company.customer_number],
        "productCode": [tenant.records["product"].code],
        "carrierRef": [tenant.records["shipment"].carrier_ref],
        "lineNumber": [tenant.records["order_line"].line_number],
        "appOrderNumber": [None],
        "shipmentNumber": ["SH-1", tenant.records["shipment"].number],
        "type": ["cc"],
        "subject": ["Torn bags"],
        "quantity": ["12.500"],
        "cursor": [""],
        "lat": [29.8],
        "lng": [126.2],
        **dict.fromkeys(["at", "startAt", "deliveredAt"], (timezone.now().isoformat(),)),
        "endAt": [(timezone.now() + timedelta(hours=1)).isoformat()],
        **dict.fromkeys(
            ["from", "to", "eta", "orderDate", "requestedDate", "bestBefore"],
            (timezone.localdate().isoformat(),),
        ),
    }


def insert_real_values(value, real_values, random):
    """Replace, in place, most values whose name is in `real_values`."""
    if isinstance(value, list):
        # One invalid or repeated line fails a whole order, so most lists keep a single item.
        if random.random() < REAL_VALUE_RATIO:
            del value[1:]
        for item in value:
            insert_real_values(item, real_values, random)
    elif isinstance(value, dict):
        for name, child in value.items():
            if name in real_values and random.random() < REAL_VALUE_RATIO:
                value[name] = random.choice(real_values[name])
            else:
                insert_real_values(child, real_values, random)


def fuzz_operation(label, *, address, token, tenant, other_tenant):
    """`label` is a method and a path. Returns the status codes that the server answered with."""
    method, path = label.split()
    operation = SCHEMA[path][method]
    own_values, other_values = build_real_values(tenant), build_real_values(other_tenant)
    status_codes = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode),
        random=strategies.randoms(use_true_random=True),
    )
    def send_case(case, random):
        real_values = other_values if random.random() < OTHER_TENANT_RATIO else own_values
        if case.media_type == "multipart/form-data":
            real_values = {**real_values, "file": [PDF_BYTES]}
        for values in (case.path_parameters, case.query, case.body):
            insert_real_values(values, real_values, random)
        response = case.call_and_validate(base_url=f"http://{address}", session=session)
        status_codes.append(response.status_code)

    with requests.Session() as session:
        # Ignores proxy variables, so that every request stays on loopback.
        session.trust_env = False
        session.headers["Authorization"] = f"Bearer {token}"
        send_case()
    return status_codes
