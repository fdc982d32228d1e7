import json
import logging

import pytest

from mortise.core.logs import create_log_formatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Key (phone)=(13800138000) exists", "Key (phone)=([phone]) exists"),
        ("王磊13800138000已存在", "王磊[phone]已存在"),
        ("to +8613800138000", "to +[phone]"),
        ("id=a13800138000f", "id=a13800138000f"),
    ],
)
def test_phone_in_a_message_is_redacted(message, expected):
    record = logging.makeLogRecord({"msg": message, "name": "test", "levelname": "INFO"})

    line = create_log_formatter().format(record)

    assert json.loads(line)["event"] == expected
