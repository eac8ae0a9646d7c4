import pytest
from django.core.files.storage import default_storage

from apps.catalog.services import add_tech_file, remove_tech_file, replace_tech_file
from apps.common.errors import InvalidFieldError
from tests.catalog.factories import ProductFactory, TechFileFactory
from tests.support.files import build_upload, build_workbook_content


def test_blank_title_defaults_to_file_name():
    tech_file = add_tech_file(product=ProductFactory(), title=" ", file=build_upload("SDS.pdf"))

    assert tech_file.title == "SDS.pdf"


def test_add_applies_upload_rules():
    with pytest.raises(InvalidFieldError):
        add_tech_file(product=ProductFactory(), title="SDS", file=build_upload(content=b"<html>"))


def test_replace_stores_next_version():
    file = build_upload("values.xlsx", build_workbook_content())

    tech_file = replace_tech_file(tech_file=TechFileFactory(), file=file)

    assert (tech_file.version, tech_file.file_name) == (2, "values.xlsx")


def test_replace_deletes_previous_content(django_capture_on_commit_callbacks):
    tech_file = TechFileFactory()
    previous_path = tech_file.file.name

    with django_capture_on_commit_callbacks(execute=True):
        replace_tech_file(tech_file=tech_file, file=build_upload())

    assert not default_storage.exists(previous_path)


def test_remove_keeps_content_until_commit():
    tech_file = TechFileFactory()

    remove_tech_file(tech_file=tech_file)

    assert default_storage.exists(tech_file.file.name)


def test_remove_deletes_content(django_capture_on_commit_callbacks):
    tech_file = TechFileFactory()

    with django_capture_on_commit_callbacks(execute=True):
        remove_tech_file(tech_file=tech_file)

    assert not default_storage.exists(tech_file.file.name)
