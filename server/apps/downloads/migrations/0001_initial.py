import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalog", "0001_initial"),
        ("orders", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="DownloadRecord",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("client_id", models.CharField(max_length=64)),
                (
                    "source_type",
                    models.CharField(
                        choices=[("tech_file", "Tech File"), ("shipping_doc", "Shipping Doc")],
                        max_length=20,
                    ),
                ),
                ("source_id", models.UUIDField()),
                ("source_label", models.TextField()),
                ("title", models.CharField(max_length=200)),
                ("file_name", models.CharField(max_length=255)),
                ("mime_type", models.CharField(max_length=100)),
                ("size_bytes", models.PositiveBigIntegerField()),
                ("version", models.PositiveIntegerField()),
                ("local_uri", models.TextField(blank=True)),
                ("downloaded_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "shipping_document",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="orders.shippingdocument",
                    ),
                ),
                (
                    "tech_file",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="catalog.techfile",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="downloads",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-downloaded_at", "-id"], name="download_history")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "client_id"), name="download_client_id_unique"
                    )
                ],
            },
        ),
    ]
