from dev.demo.accounts import DemoAccounts


def create_chat(accounts: DemoAccounts) -> None:
    pass
