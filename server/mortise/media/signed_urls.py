from itsdangerous import TimestampSigner

from mortise.core.extensions import get_settings


def create_signed_url(key: str, variant: str) -> str:
    signer = TimestampSigner(get_settings().secret_key, salt="media")
    return "/files/" + signer.sign(f"{variant}/{key}").decode()
