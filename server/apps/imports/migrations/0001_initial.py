import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ImportJob",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("companies", "Companies"),
                            ("users", "Users"),
                            ("products", "Products"),
                            ("orders", "Orders"),
                            ("shipments", "Shipments"),
                        ],
                        max_length=20,
                        verbose_name="records",
                    ),
                ),
                ("file_name", models.CharField(max_length=255, verbose_name="file")),
                ("storage_path", models.CharField(max_length=100)),
                (
                    "date_order",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("dmy", "Day first (31/01/2027)"),
                            ("mdy", "Month first (01/31/2027)"),
                            ("ymd", "Year first (27/01/31)"),
                        ],
                        max_length=3,
                    ),
                ),
                (
                    "decimal_mark",
                    models.CharField(
                        blank=True,
                        choices=[("point", "Point (1,250.75)"), ("comma", "Comma (1.250,75)")],
                        max_length=5,
                    ),
                ),
                (
                    "encoding",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("utf-8", "UTF-8"),
                            ("utf-16", "UTF-16"),
                            ("cp1252", "Western European (Windows-1252)"),
                            ("cp1250", "Central European (Windows-1250)"),
                            ("cp1251", "Cyrillic (Windows-1251)"),
                            ("cp1254", "Turkish (Windows-1254)"),
                            ("cp949", "Korean (CP949)"),
                            ("cp932", "Japanese (Shift JIS)"),
                            ("gb18030", "Simplified Chinese (GB 18030)"),
                            ("cp950", "Traditional Chinese (Big5)"),
                        ],
                        max_length=10,
                        verbose_name="text encoding",
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("checking", "Checking"),
                            ("ready", "Ready to import"),
                            ("refused", "Refused"),
                            ("importing", "Importing"),
                            ("imported", "Imported"),
                            ("failed", "Failed"),
                        ],
                        default="checking",
                        max_length=10,
                    ),
                ),
                ("report", models.JSONField(default=dict)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("queued_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, verbose_name="uploaded"
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                        verbose_name="uploaded by",
                    ),
                ),
            ],
            options={
                "verbose_name": "import",
                "ordering": ["-created_at"],
            },
        ),
    ]
