"""Generates the content of valid files."""

from io import BytesIO
from zipfile import ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile
from fpdf import FPDF
from openpyxl import Workbook
from PIL import Image


def build_pdf_content(text="Certificate of analysis"):
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Helvetica")
    pdf.cell(text=text)
    return bytes(pdf.output())


def build_image_content(image_format="JPEG", size=(40, 20), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, "red").save(output, image_format, **save_options)
    return output.getvalue()


def build_workbook_content():
    output = BytesIO()
    Workbook().save(output)
    return output.getvalue()


def build_zip_content(entries):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_upload(name="document.pdf", content=None):
    """Return a multipart file, by default a PDF."""
    return SimpleUploadedFile(name, build_pdf_content() if content is None else content)
