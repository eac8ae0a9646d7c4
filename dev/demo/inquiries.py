from dev.demo.accounts import DemoAccounts


def create_inquiries(accounts: DemoAccounts) -> None:
    pass
