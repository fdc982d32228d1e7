"""A SignInCodeSender that delivers nothing."""

import sys


class LoggingCodeSender:
    """Logs each sign-in code and keeps the latest one of each phone."""

    def __init__(self) -> None:
        self.code_by_phone: dict[str, str] = {}
        self.latest_phone: str | None = None

    def send_code(self, phone: str, code: str) -> None:
        self.code_by_phone[phone] = code
        self.latest_phone = phone
        print(f"Sign-in code for {phone}: {code}", file=sys.stderr)
