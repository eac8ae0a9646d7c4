from dev.demo.accounts import DemoAccounts


def create_orders(accounts: DemoAccounts) -> None:
    pass
