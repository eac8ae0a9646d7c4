from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from apps.accounts.changes import Resource
from apps.notifications.models import Notification
from apps.notifications.services import Alert
from tests.accounts.factories import CustomerFactory


class NotificationFactory(DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(CustomerFactory)
    company = factory.SelfAttribute("user.company")
    title = "SO-1 is confirmed"
    resource = Resource.ORDER
    resource_id = factory.LazyFunction(uuid4)
    published_at = factory.LazyFunction(timezone.now)


def build_alert(company, resource=Resource.ORDER):
    return Alert(company_id=company.id, resource=resource, resource_id=uuid4(), title="Update")
