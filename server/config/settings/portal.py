"""Appearance and navigation of the web portal."""

UNFOLD = {"SITE_TITLE": "Millrace", "SITE_HEADER": "Millrace"}
