from dataclasses import replace

import pytest

from mortise.core.settings import Settings, SettingsError


@pytest.mark.parametrize("secret_key", ["change-me", "a" * 64])
def test_weak_secret_key_is_refused(settings, secret_key):
    with pytest.raises(SettingsError, match="SECRET_KEY"):
        replace(settings, secret_key=secret_key)


def test_webhook_requires_a_secret(settings):
    with pytest.raises(SettingsError, match="SIGN_IN_CODE_WEBHOOK_SECRET"):
        replace(settings, sign_in_code_webhook_url="http://127.0.0.1/codes")


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SettingsError, match="DATABASE_URL"):
        Settings.from_environment()
