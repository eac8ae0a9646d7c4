from django.db import migrations

from apps.common.row_security import (
    IS_COMPANY_VISIBLE,
    build_parent_condition,
    create_sequence,
    restrict_rows,
)


class Migration(migrations.Migration):
    dependencies = [("orders", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        restrict_rows("orders_order", IS_COMPANY_VISIBLE),
        restrict_rows("orders_orderevent", IS_COMPANY_VISIBLE),
        restrict_rows(
            "orders_orderline",
            build_parent_condition(
                table="orders_orderline", column="order_id", parent_table="orders_order"
            ),
        ),
        restrict_rows("orders_shipment", IS_COMPANY_VISIBLE),
        restrict_rows(
            "orders_shippingdocument",
            build_parent_condition(
                table="orders_shippingdocument", column="order_id", parent_table="orders_order"
            ),
        ),
        restrict_rows(
            "orders_shipmentline",
            build_parent_condition(
                table="orders_shipmentline", column="shipment_id", parent_table="orders_shipment"
            ),
        ),
        restrict_rows("orders_position", IS_COMPANY_VISIBLE),
        create_sequence("orders_app_number", start=1001),
    ]
