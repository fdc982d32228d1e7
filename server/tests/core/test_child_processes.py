import sys
from subprocess import CalledProcessError, TimeoutExpired

import pytest

from mortise.core.child_processes import run_script
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
def run_source(tmp_path):
    def run_with_limits(source, timeout_seconds=TIMEOUT_SECONDS):
        path = tmp_path / "script.py"
        path.write_text(f"import signal, sys\ntext = sys.stdin.read()\n{source}")
        return run_script(path, b"input", memory_limit_mb=128, timeout_seconds=timeout_seconds)

    return run_with_limits


def test_script_reads_stdin_and_writes_stdout(run_source):
    assert run_source("print(text.upper())") == b"INPUT\n"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit.")
def test_script_over_the_memory_limit_fails(run_source):
    with pytest.raises(CalledProcessError):
        run_source("bytearray(128 * 2**20)")


def test_script_over_the_timeout_is_killed(run_source):
    with pytest.raises(TimeoutExpired):
        run_source("signal.pause()", timeout_seconds=1)
