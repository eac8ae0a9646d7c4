from datetime import timedelta
from typing import Any

from apps.catalog.models import Product
from apps.inquiries.models import ClaimCategory, ClaimOutcome, Inquiry, InquiryStatus, InquiryType
from apps.inquiries.services.creation import create_inquiry
from apps.inquiries.services.threads import change_inquiry_status, reply_to_inquiry
from apps.orders.models import ShipmentLine
from dev.demo.accounts import DemoAccounts
from dev.demo.files import build_pdf
from dev.demo.messages import DemoMessage, prepare_message
from dev.demo.photos import build_torn_bags_photo

RECEIVING_REPORT_ROWS = [
    ("Order", "SO-10455"),
    ("Pallets affected", "2"),
    ("Bags damaged", "6, torn along the bottom seam"),
    ("Action", "Both pallets on hold"),
]
ALLERGEN_ROWS = [
    ("Gluten", "Not present"),
    ("Milk and egg", "Not present"),
    ("Sesame", "Not handled on site"),
]


def create_thread(messages: list[DemoMessage], **details: Any) -> Inquiry:
    with prepare_message(messages[0]) as values:
        inquiry = create_inquiry(**values, **details)
    for reply in messages[1:]:
        with prepare_message(reply) as values:
            reply_to_inquiry(inquiry_id=inquiry.id, **values)
    return inquiry


def create_question(subject: str, product_code: str, *messages: DemoMessage) -> Inquiry:
    return create_thread(
        list(messages),
        inquiry_type=InquiryType.QUESTION,
        subject=subject,
        product_id=Product.objects.get(code=product_code).id,
    )


def create_claim(subject: str, order_number: str, category: str, *messages: DemoMessage) -> Inquiry:
    shipped_line = ShipmentLine.objects.get(
        shipment__order__number=order_number, shipment__delivered_at__isnull=False
    )
    return create_thread(
        list(messages),
        inquiry_type=InquiryType.CLAIM,
        subject=subject,
        category=category,
        order_id=shipped_line.shipment.order_id,
        order_line_id=shipped_line.order_line_id,
        lot_number=shipped_line.lot_number,
    )


def create_closed_inquiries(accounts: DemoAccounts) -> None:
    ana, minjun, daniel = accounts.customer, accounts.same_company_customer, accounts.manager
    question = create_question(
        "Freeze-thaw stability in custard",
        "ST-2140",
        DemoMessage(ana, timedelta(days=19), "Will a custard filling survive three freeze cycles?"),
        DemoMessage(daniel, timedelta(days=18), "Yes. At 4.5% we saw no weeping after five."),
    )
    change_inquiry_status(user=ana, inquiry_id=question.id, status=InquiryStatus.CLOSED)

    claim = create_claim(
        "Delivery was two bags short",
        "SO-10482",
        ClaimCategory.QUANTITY,
        DemoMessage(minjun, timedelta(days=6), "We counted 22 bags of pectin, not 24."),
        DemoMessage(daniel, timedelta(days=5), "Our loading record agrees. A credit is issued."),
    )
    change_inquiry_status(
        user=daniel, inquiry_id=claim.id, status=InquiryStatus.CLOSED, outcome=ClaimOutcome.CREDIT
    )


def create_answered_inquiries(accounts: DemoAccounts) -> None:
    ana, daniel = accounts.customer, accounts.manager
    create_question(
        "Allergen statement for sesame",
        "ST-3305",
        DemoMessage(ana, timedelta(days=4), "A retailer asks whether the mill handles sesame."),
        DemoMessage(daniel, timedelta(days=3, hours=21), "It doesn't. Do you need it in writing?"),
        DemoMessage(ana, timedelta(days=3, hours=20), "Yes please, with this year's date."),
        DemoMessage(
            daniel,
            timedelta(hours=3),
            "Here is the statement from our quality team.",
            [build_pdf("Allergen statement ST-3305", ALLERGEN_ROWS)],
        ),
    )


def create_open_inquiries(accounts: DemoAccounts) -> None:
    tom, hana, lucas = accounts.dairy_customer, accounts.drinks_customer, accounts.other_customer
    create_claim(
        "Torn bags on two pallets",
        "SO-10455",
        ClaimCategory.DAMAGE,
        DemoMessage(
            accounts.customer,
            timedelta(days=2, hours=1),
            "Six bags arrived torn along the bottom seam. We have set both pallets aside.",
            [build_torn_bags_photo(), build_pdf("Receiving report", RECEIVING_REPORT_ROWS)],
        ),
    )
    create_question(
        "Halal certificate renewal",
        "ST-4410",
        DemoMessage(tom, timedelta(hours=26), "Our audit is on the 20th. Is the new one out?"),
    )
    create_question(
        "Sample: Allulose Syrup",
        "SW-0520",
        DemoMessage(tom, timedelta(hours=5), "2 kg for a reduced-sugar yogurt trial."),
    )
    create_question(
        "Setting time for fruit gums",
        "HC-0850",
        DemoMessage(lucas, timedelta(hours=2), "How soon can we demold at room temperature?"),
    )
    create_question(
        "Gel strength at low pH",
        "HC-0710",
        DemoMessage(hana, timedelta(minutes=40), "Will it hold at pH 3.2 after pasteurizing?"),
    )


def create_inquiries(accounts: DemoAccounts) -> None:
    create_closed_inquiries(accounts)
    create_answered_inquiries(accounts)
    create_open_inquiries(accounts)
