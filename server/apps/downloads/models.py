from django.db import models


class SourceType(models.TextChoices):
    TECH_FILE = "tech_file"
    SHIPPING_DOC = "shipping_doc"
