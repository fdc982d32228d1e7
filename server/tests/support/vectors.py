import json
from pathlib import Path

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/calculations.json").read_bytes())
