"""Generates the demo's documents."""

from collections.abc import Iterable, Sequence
from io import BytesIO

from django.core.files.base import ContentFile
from fpdf import FPDF
from openpyxl import Workbook
from openpyxl.styles import Font

BRAND_COLOR = (27, 95, 214)
TEXT_COLOR = (11, 27, 51)
MUTED_COLOR = (99, 106, 120)
RULE_COLOR = (222, 226, 232)
STRIPE_COLOR = (243, 245, 249)

# The encoding of the PDF standard fonts.
FONT_ENCODING = "windows-1252"


class LetterheadPdf(FPDF):
    def header(self) -> None:
        self.set_fill_color(BRAND_COLOR)
        self.rect(20, 16, 12, 12, style="F", round_corners=True, corner_radius=2.5)
        with self.local_context(draw_color=255, line_width=1, stroke_join_style="round"):
            self.polyline([(23, 25), (23, 19.5), (26, 23), (29, 19.5), (29, 25)])
        self.set_text_color(TEXT_COLOR)
        self.set_font("Helvetica", "B", 17)
        self.text(35, 22.5, "Millrace")
        self.set_text_color(MUTED_COLOR)
        self.set_font("Helvetica", size=9)
        self.text(35, 27, "Food ingredients")
        self.set_draw_color(BRAND_COLOR)
        self.line(20, 33, 190, 33)
        self.set_y(42)

    def footer(self) -> None:
        self.set_y(-18)
        self.set_text_color(MUTED_COLOR)
        self.set_font("Helvetica", size=8)
        self.cell(150, 5, "Millrace · quality@millrace.example · Demo document")
        self.cell(0, 5, f"Page {self.page_no()}", align="R")


def remove_unsupported_characters(text: str) -> str:
    return text.encode(FONT_ENCODING, errors="ignore").decode(FONT_ENCODING).strip()


def build_pdf(
    title: str, rows: Iterable[Sequence[str]], *, introduction: str = ""
) -> "ContentFile[bytes]":
    """Return a PDF named after `title`, with a table of (label, value) `rows`."""
    pdf = LetterheadPdf()
    pdf.core_fonts_encoding = FONT_ENCODING
    pdf.set_title(title)
    pdf.set_margins(20, 20)
    pdf.add_page()
    pdf.set_text_color(TEXT_COLOR)
    pdf.set_font("Helvetica", "B", 18)
    pdf.multi_cell(0, 9, remove_unsupported_characters(title), align="L", new_x="LMARGIN")
    pdf.set_font("Helvetica", size=10.5)
    pdf.ln(2)
    pdf.multi_cell(0, 6, remove_unsupported_characters(introduction), align="L", new_x="LMARGIN")
    pdf.ln(5)

    pdf.set_draw_color(RULE_COLOR)
    pdf.set_fill_color(STRIPE_COLOR)
    for index, (label, value) in enumerate(rows):
        is_striped = index % 2 == 0
        pdf.set_font(style="")
        pdf.cell(60, 9, remove_unsupported_characters(label), border="B", fill=is_striped)
        pdf.set_font(style="B")
        pdf.cell(0, 9, remove_unsupported_characters(value), border="B", fill=is_striped)
        pdf.ln()
    return ContentFile(bytes(pdf.output()), name=f"{title}.pdf")


def build_spreadsheet(title: str, rows: Iterable[Sequence[str | float]]) -> "ContentFile[bytes]":
    """Return a workbook named after `title`. The first of `rows` is the header."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    for row in rows:
        sheet.append(list(row))
    for cell in sheet[1]:
        cell.font = Font(bold=True)
    sheet.column_dimensions["A"].width = 28
    output = BytesIO()
    workbook.save(output)
    return ContentFile(output.getvalue(), name=f"{title}.xlsx")
