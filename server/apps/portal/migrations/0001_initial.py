from django.db import migrations


def create_index(name: str, definition: str) -> migrations.RunSQL:
    return migrations.RunSQL(f"CREATE INDEX {name} ON {definition}", f"DROP INDEX {name}")


class Migration(migrations.Migration):
    """Indexes for queries across all companies, which only the web portal runs."""

    dependencies = [("orders", "0001_initial")]

    operations = [
        create_index("portal_order_status", "orders_order (status, order_date, created_at, id)"),
        create_index("portal_order_without_lot", "orders_order (status) WHERE NOT has_lot"),
        create_index("portal_shipment_line_lot", "orders_shipmentline (upper(lot_number))"),
        create_index("portal_document_lot", "orders_shippingdocument (upper(lot_number))"),
    ]
