"""Demo data: one company, built through the real services with dates relative to today."""

import importlib
from pathlib import Path

from dev.demo.company import create_demo_company
from mortise.core.extensions import db


def load_demo_data() -> None:
    """Run `create_records(demo)` of each module in `steps`, in the order of the file names."""
    demo = create_demo_company()
    for path in sorted(Path(__file__).with_name("steps").glob("step_*.py")):
        importlib.import_module(f"dev.demo.steps.{path.stem}").create_records(demo)
        db.session.flush()
