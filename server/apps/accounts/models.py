from typing import ClassVar
from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from apps.common.models import UuidModel


class Role(models.TextChoices):
    CUSTOMER = "customer", "Customer"
    MANAGER = "manager", "Account manager"
    ADMIN = "admin", "Administrator"


class Company(UuidModel):
    customer_number = models.CharField(max_length=40, unique=True)
    name = models.CharField(max_length=200)
    industry = models.CharField(max_length=100, blank=True)
    manager = models.ForeignKey(
        "User",
        models.PROTECT,
        null=True,
        blank=True,
        related_name="managed_companies",
        limit_choices_to={"role": Role.MANAGER, "is_active": True},
    )

    class Meta:
        verbose_name_plural = "companies"

    def __str__(self) -> str:
        return self.name


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())


class User(UuidModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=200)
    role = models.CharField(max_length=10, choices=Role)
    company = models.ForeignKey(
        Company, models.PROTECT, null=True, blank=True, related_name="users"
    )
    notify_orders = models.BooleanField(default=True)
    notify_inquiries = models.BooleanField(default=True)
    is_active = models.BooleanField("active", default=True)
    invited_at = models.DateTimeField(null=True, blank=True)
    activated_at = models.DateTimeField(
        null=True, blank=True, help_text="When the user first chose a password."
    )
    # Set while an invitation or reset mail waits to be sent.
    password_mail_requested_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    # Loaded by `enter_user_scope`, so only an authenticated user has these.
    sign_in_id: UUID
    visible_company_ids: list[UUID]

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="user_has_company_if_customer",
                condition=models.Q(role=Role.CUSTOMER, company__isnull=False)
                | (~models.Q(role=Role.CUSTOMER) & models.Q(company__isnull=True)),
                violation_error_message="A customer needs a company, and staff have none.",
            ),
        ]
        indexes = [
            models.Index(
                name="user_pending_password_mail",
                fields=["password_mail_requested_at"],
                condition=models.Q(password_mail_requested_at__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_staff(self) -> bool:
        """Whether the web portal admits this user."""
        return self.is_active and self.role == Role.ADMIN

    @property
    def managed_company_ids(self) -> list[UUID]:
        return self.visible_company_ids if self.role == Role.MANAGER else []

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class SignIn(UuidModel):
    """One sign-in on one device. Deleting the row revokes its tokens and sockets."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sign_ins")
    # Incremented by each refresh; an older refresh token shows that the token was copied.
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now)


class ThrottledAttempt(models.Model):
    key = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="attempt_key_time", fields=["key", "created_at"])]
