import csv
from datetime import timedelta
from pathlib import Path

from django.core.files.base import ContentFile
from django.utils import timezone

from apps.catalog.models import Product, TechFile
from apps.catalog.services import add_bookmark, add_tech_file, save_product
from dev.demo.accounts import DemoAccounts
from dev.demo.files import build_pdf, build_spreadsheet

PRODUCTS_PATH = Path(__file__).with_name("products.csv")
CHARACTERISTIC_PREFIX = "characteristic:"

ARCHIVED_CODE = "ST-2900"
BOOKMARKED_CODES = ["HC-0710", "ST-4410", "ST-2140"]

NUTRIENTS = ["Energy (kcal)", "Carbohydrate (g)", "Fiber (g)", "Protein (g)", "Fat (g)"]
NUTRITION_BY_CODE: dict[str, list[float]] = {
    "ST-2140": [352, 87.5, 0, 0.3, 0.1],
    "ST-3305": [372, 92.8, 0, 0.1, 0.1],
    "ST-4410": [196, 10.5, 76, 0.4, 0.1],
    "ST-1020": [350, 87, 0, 0.3, 0.1],
    "ST-1180": [322, 80.2, 0, 0.1, 0.1],
    "FB-0615": [210, 10, 85, 0, 0],
    "PR-0910": [392, 1.5, 2, 80, 6.9],
    "BL-0410": [405, 82, 1, 5, 6.1],
}

SAFETY_ROWS = [
    ("Classification", "Not a hazardous substance or mixture"),
    ("Handling", "Avoid raising dust; keep away from ignition sources"),
    ("Protective equipment", "Safety glasses and a dust mask"),
    ("Eye contact", "Rinse with water for several minutes"),
    ("Spills", "Sweep up dry; the product is slippery when wet"),
    ("Transport", "Not regulated as dangerous goods"),
]


def build_product(row: dict[str, str]) -> Product:
    return Product(
        code=row["code"],
        name=row["name"],
        form=row["form"],
        description=row["description"],
        industries=row["industries"].split("|"),
        applications=row["applications"].split("|"),
        search_terms=row["search_terms"].split("|"),
        characteristics={
            column.removeprefix(CHARACTERISTIC_PREFIX): value
            for column, value in row.items()
            if column.startswith(CHARACTERISTIC_PREFIX)
        },
        is_archived=row["code"] == ARCHIVED_CODE,
    )


def build_data_sheet(product: Product) -> "ContentFile[bytes]":
    is_fluid = product.form in ("Liquid", "Syrup")
    rows = [
        ("Product", product.name),
        ("Code", product.code),
        ("Form", product.form),
        ("Applications", ", ".join(product.applications)),
        *product.sorted_characteristics.items(),
        ("Total plate count", "10,000 CFU/g max"),
        ("Yeasts and molds", "100 CFU/g max"),
        ("Salmonella", "Absent in 25 g"),
        ("Packaging", "200 kg drum" if is_fluid else "25 kg paper bag with liner"),
        ("Storage", "Closed, dry and below 25 °C"),
    ]
    title = f"{product.code} Technical data sheet"
    return build_pdf(title, rows, introduction=product.description)


def add_tech_files(product: Product) -> None:
    add_tech_file(product=product, title="Technical data sheet", file=build_data_sheet(product))
    if nutrition := NUTRITION_BY_CODE.get(product.code):
        safety_sheet = build_pdf(
            f"{product.code} Safety data sheet", SAFETY_ROWS, introduction=product.name
        )
        add_tech_file(product=product, title="Safety data sheet", file=safety_sheet)
        nutrition_sheet = build_spreadsheet(
            f"{product.code} Nutrition values",
            [("Nutrient", "Per 100 g"), *zip(NUTRIENTS, nutrition, strict=True)],
        )
        add_tech_file(product=product, title="Nutrition values", file=nutrition_sheet)


def create_catalog(accounts: DemoAccounts) -> None:
    with PRODUCTS_PATH.open(encoding="utf-8", newline="") as file:
        products = [save_product(product=build_product(row)) for row in csv.DictReader(file)]
    for index, product in enumerate(products):
        add_tech_files(product)
        revised_at = timezone.now() - timedelta(days=40 + 5 * index)
        TechFile.objects.filter(product=product).update(updated_at=revised_at)
    for code in BOOKMARKED_CODES:
        add_bookmark(user=accounts.customer, product_id=Product.objects.get(code=code).id)
