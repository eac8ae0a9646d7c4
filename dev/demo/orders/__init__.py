from dev.demo.accounts import DemoAccounts
from dev.demo.orders.bakery import create_bakery_orders
from dev.demo.orders.delivered import create_delivered_orders
from dev.demo.orders.other_companies import create_other_company_orders


def create_orders(accounts: DemoAccounts) -> None:
    create_delivered_orders(accounts)
    create_bakery_orders(accounts)
    create_other_company_orders(accounts)
