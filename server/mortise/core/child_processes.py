"""Runs a script that decodes an untrusted file, with a memory limit and a timeout.

A decoder can take many times the file's size in memory, can abort, and blocks a gevent worker.
"""

import resource
import subprocess
import sys
from pathlib import Path
from threading import Lock

# One child at a time bounds the memory of each server process.
_child_process_lock = Lock()


def run_script(path: Path, stdin: bytes, *, memory_limit_mb: int, timeout_seconds: int) -> bytes:
    """Return the script's stdout, or raise `SubprocessError` if it fails or exceeds a limit.

    The script must read stdin before any other work, and import nothing from `mortise`, which
    would load the whole server.
    """
    # -P keeps the script's directory out of `sys.path`.
    command = [sys.executable, "-P", str(path)]
    pipe = subprocess.PIPE
    with (
        _child_process_lock,
        subprocess.Popen(command, stdin=pipe, stdout=pipe, stderr=pipe) as process,
    ):
        try:
            _limit_memory(process.pid, memory_limit_mb * 2**20)
            stdout, stderr = process.communicate(stdin, timeout_seconds)
        finally:
            process.kill()
    if process.returncode:
        raise subprocess.CalledProcessError(process.returncode, command, stderr=stderr)
    return stdout


def _limit_memory(process_id: int, byte_count: int) -> None:
    # macOS has no `prlimit`, and does not enforce RLIMIT_AS.
    if sys.platform == "linux":
        resource.prlimit(process_id, resource.RLIMIT_AS, (byte_count, byte_count))
        resource.prlimit(process_id, resource.RLIMIT_CORE, (0, 0))
