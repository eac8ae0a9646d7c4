from dev.demo.accounts import DemoAccounts


def create_catalog(accounts: DemoAccounts) -> None:
    pass
