"""Creates companies with signed-in members and prints them as JSON."""

import json

import django

django.setup()

from django.contrib.auth.hashers import make_password  # noqa: E402
from factory import Transformer  # noqa: E402

from apps.accounts.services.sign_ins import create_sign_in  # noqa: E402
from apps.common.database import owner_connection  # noqa: E402
from tests.accounts.factories import CompanyFactory, CustomerFactory  # noqa: E402

COMPANY_COUNT = 30
# Skips Argon2, because the tests use tokens only.
UNUSABLE_PASSWORD = Transformer.Force(make_password(None))


def create_member(user):
    tokens = create_sign_in(user=user)
    return {
        "id": str(user.id),
        "email": user.email,
        "access": tokens.access,
        "refresh": tokens.refresh,
    }


def create_company():
    company = CompanyFactory(manager__password=UNUSABLE_PASSWORD)
    customers = CustomerFactory.create_batch(3, company=company, password=UNUSABLE_PASSWORD)
    return {
        "id": str(company.id),
        "manager": create_member(company.manager),
        "customers": [create_member(customer) for customer in customers],
    }


with owner_connection():
    print(json.dumps([create_company() for _ in range(COMPANY_COUNT)]))
