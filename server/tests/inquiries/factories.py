from uuid import uuid4

import factory
from factory.django import DjangoModelFactory

from apps.inquiries.models import Inquiry, InquiryMessage, InquiryType
from tests.accounts.factories import CompanyFactory, CustomerFactory
from tests.orders.factories import OrderFactory


class InquiryFactory(DjangoModelFactory):
    class Meta:
        model = Inquiry

    reference = factory.Sequence(lambda index: f"T-{index}")
    type = InquiryType.QUESTION
    company = factory.SubFactory(CompanyFactory)
    author = factory.SubFactory(CustomerFactory, company=factory.SelfAttribute("..company"))
    client_id = factory.Faker("uuid4")
    subject = "Shelf life"


class ClaimFactory(InquiryFactory):
    type = InquiryType.CLAIM
    order = factory.SubFactory(OrderFactory, company=factory.SelfAttribute("..company"))


class InquiryMessageFactory(DjangoModelFactory):
    class Meta:
        model = InquiryMessage

    inquiry = factory.SubFactory(InquiryFactory)
    author = factory.SelfAttribute("inquiry.author")
    client_id = factory.Faker("uuid4")
    body = "How long does it keep?"


def build_reply_body(**overrides):
    return {"clientId": str(uuid4()), "body": "How long does it keep?", **overrides}


def build_inquiry_body(**overrides):
    return build_reply_body(**{"type": "qa", "subject": "Shelf life", **overrides})
