"""URLs that give short-lived access to a file without a bearer token."""

from functools import lru_cache

from itsdangerous import BadSignature, TimestampSigner

from mortise.core.errors import ForbiddenError
from mortise.core.extensions import get_settings

URL_LIFETIME_SECONDS = 60 * 60
SALT = "media"


class _RoundedTimestampSigner(TimestampSigner):
    """Gives the same URL for half of its lifetime, so that a refetch hits the image cache."""

    def get_timestamp(self) -> int:
        timestamp = super().get_timestamp()
        return timestamp - timestamp % (URL_LIFETIME_SECONDS // 2)


@lru_cache
def _get_signer(secret_key: str) -> TimestampSigner:
    return _RoundedTimestampSigner(secret_key, salt=SALT)


def create_signed_url(key: str, variant: str) -> str:
    return "/files/" + _get_signer(get_settings().secret_key).sign(f"{variant}/{key}").decode()


def read_signed_key(variant: str, signed_key: str) -> str:
    """Return the media key in the last two segments of a signed URL."""
    signer = TimestampSigner(get_settings().secret_key, salt=SALT)
    try:
        value = signer.unsign(f"{variant}/{signed_key}", max_age=URL_LIFETIME_SECONDS)
    except BadSignature as error:
        raise ForbiddenError("url_expired", "The URL's signature is invalid or expired.") from error
    return value.decode().removeprefix(f"{variant}/")
