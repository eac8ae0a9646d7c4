from datetime import timedelta

from apps.accounts.models import Company
from apps.chat.services import mark_read, send_message
from apps.orders.models import ShipmentLine
from dev.demo.accounts import DemoAccounts
from dev.demo.files import build_pdf
from dev.demo.messages import DemoMessage, prepare_message

COA_ROWS = [
    ("Product", "ST-2140 Waxy Maize Starch"),
    ("Moisture", "11.8% (13% max)"),
    ("pH", "5.6 (4.8 to 6.7)"),
    ("Salmonella", "Not detected in 25 g"),
]


def create_conversation(company: Company, messages: list[DemoMessage]) -> None:
    """Each author has read up to their own last message; later ones stay unread."""
    for message in messages:
        with prepare_message(message) as values:
            send_message(company_id=company.id, **values)
            mark_read(user=message.author, company_id=company.id)


def build_bakery_messages(accounts: DemoAccounts) -> list[DemoMessage]:
    ana, minjun, daniel = accounts.customer, accounts.same_company_customer, accounts.manager
    starch = ShipmentLine.objects.get(
        shipment__order__number="SO-10482", order_line__product_code="ST-2140"
    )
    certificate = build_pdf(f"COA {starch.lot_number}", [("Lot", starch.lot_number), *COA_ROWS])
    return [
        DemoMessage(
            minjun,
            timedelta(days=6, minutes=50),
            "Hi Daniel, our dock 1 is closed for repairs this month. Can trucks use dock 2?",
        ),
        DemoMessage(daniel, timedelta(days=6, minutes=35), "Of course. I've told the carrier."),
        DemoMessage(minjun, timedelta(days=6, minutes=31), "감사합니다! 👍"),
        DemoMessage(
            daniel, timedelta(minutes=41), "Good morning. Your starch left Manila on schedule."
        ),
        DemoMessage(ana, timedelta(minutes=37), "Thanks! Could you send the COA for that lot?"),
        DemoMessage(daniel, timedelta(minutes=30), "", [certificate]),
        DemoMessage(daniel, timedelta(minutes=29), "Here it is. Everything is within spec."),
        DemoMessage(ana, timedelta(minutes=25), "Perfect. Is the delivery date still the plan?"),
        DemoMessage(daniel, timedelta(minutes=12), "Yes, the ship is on time."),
        DemoMessage(daniel, timedelta(minutes=11), "The driver will call an hour before arriving."),
    ]


def build_dairy_messages(accounts: DemoAccounts) -> list[DemoMessage]:
    tom, daniel = accounts.dairy_customer, accounts.manager
    return [
        DemoMessage(daniel, timedelta(days=1, hours=2), "How did the yogurt trial go, Tom?"),
        DemoMessage(tom, timedelta(minutes=58), "Very well. No whey separation after 21 days."),
        DemoMessage(tom, timedelta(minutes=56), "Could we go through volumes for spring?"),
    ]


def build_drinks_messages(accounts: DemoAccounts) -> list[DemoMessage]:
    hana, daniel = accounts.drinks_customer, accounts.manager
    return [
        DemoMessage(hana, timedelta(days=2, hours=1), "Do you take the empty drums back?"),
        DemoMessage(daniel, timedelta(days=2), "We do. The next driver will collect them."),
    ]


def build_confectioner_messages(accounts: DemoAccounts) -> list[DemoMessage]:
    lucas, sofia = accounts.other_customer, accounts.other_manager
    return [
        DemoMessage(sofia, timedelta(hours=26), "Shall I reserve extra syrup for Easter?"),
        DemoMessage(lucas, timedelta(hours=3), "Yes please, about a third more than last year."),
    ]


def create_chat(accounts: DemoAccounts) -> None:
    create_conversation(accounts.bakery, build_bakery_messages(accounts))
    create_conversation(accounts.dairy, build_dairy_messages(accounts))
    create_conversation(accounts.drinks, build_drinks_messages(accounts))
    create_conversation(accounts.confectioner, build_confectioner_messages(accounts))
