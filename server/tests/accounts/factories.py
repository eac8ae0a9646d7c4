import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from apps.accounts.models import Company, Role, User

PASSWORD = "correct-horse-battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User
        abstract = True

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = factory.Sequence(lambda index: f"User {index}")
    password = Password(PASSWORD)
    activated_at = factory.LazyFunction(timezone.now)


class ManagerFactory(UserFactory):
    role = Role.MANAGER


class AdminFactory(UserFactory):
    role = Role.ADMIN


class CompanyFactory(DjangoModelFactory):
    class Meta:
        model = Company

    customer_number = factory.Sequence(lambda index: f"K-{index:05}")
    name = factory.Sequence(lambda index: f"Company {index}")
    manager = factory.SubFactory(ManagerFactory)


class CustomerFactory(UserFactory):
    role = Role.CUSTOMER
    company = factory.SubFactory(CompanyFactory)
