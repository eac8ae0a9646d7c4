from dev.demo.accounts import DemoAccounts


def create_meetings(accounts: DemoAccounts) -> None:
    pass
