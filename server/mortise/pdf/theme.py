"""Page geometry, colours and text styles."""

from enum import Enum

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 16 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BLOCK_GAP = 12

FOREGROUND = HexColor("#0F172A")
MUTED_FOREGROUND = HexColor("#5B6B82")
MUTED = HexColor("#F1F5F9")
BORDER = HexColor("#D5DCE6")
PRIMARY = HexColor("#1D4ED8")
PRIMARY_SURFACE = HexColor("#E8F0FE")
SUCCESS = HexColor("#166534")
DESTRUCTIVE = HexColor("#B91C1C")


class Tone(Enum):
    DEFAULT = FOREGROUND
    MUTED = MUTED_FOREGROUND
    PRIMARY = PRIMARY
    SUCCESS = SUCCESS
    DESTRUCTIVE = DESTRUCTIVE


BODY_SIZE = 9
SMALL_SIZE = 7.5
LINE_HEIGHT = 1.45
