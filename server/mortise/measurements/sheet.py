"""The measurement sheet: a table of every room's figures, then each room's sketch."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from reportlab.platypus import Flowable, KeepTogether, Spacer

from mortise.accounts.authentication import get_current_user
from mortise.core.clock import get_local_date
from mortise.core.localization import Language
from mortise.documents.service import store_company_pdf
from mortise.measurements.sketch import draw_room
from mortise.models.measurements import (
    AdjustmentOperation,
    FormulaKind,
    Measurement,
    OpeningKind,
    Room,
)
from mortise.models.media import Media
from mortise.pdf import (
    Block,
    Column,
    Facts,
    Heading,
    Label,
    Row,
    Table,
    Text,
    Tone,
    TotalRow,
    format_date,
    format_number,
)
from mortise.pdf.grid import create_grid, split_into_rows
from mortise.pdf.text import create_paragraph
from mortise.pdf.theme import BLOCK_GAP, CONTENT_WIDTH, SMALL_SIZE
from mortise.quantities.formulas import calculate_base_quantity

SKETCH_COLUMN_COUNT = 3
SKETCH_HEIGHT = 130
FIGURE_KINDS = (FormulaKind.FLOOR, FormulaKind.WALL, FormulaKind.PERIMETER)

TITLE = Label("Measurement sheet", "量房记录单")
COLUMNS = [
    Column(Label("Room", "房间"), 4),
    Column(Label("Length m", "长 m"), 2, is_numeric=True),
    Column(Label("Width m", "宽 m"), 2, is_numeric=True),
    Column(Label("Height m", "高 m"), 2, is_numeric=True),
    Column(Label("Floor m²", "地面 m²"), 2, is_numeric=True),
    Column(Label("Wall m²", "墙面 m²"), 2, is_numeric=True),
    Column(Label("Perimeter m", "周长 m"), 2.4, is_numeric=True),
]
SKETCH_NOTE = Label(
    "Each sketch has its own scale. The positions of doors, windows and recesses are schematic.",
    "各房间按各自比例绘制，门窗及凹凸部分的位置仅为示意。",
)
DETAIL_LABELS = {
    OpeningKind.DOOR: Label("Door", "门"),
    OpeningKind.WINDOW: Label("Window", "窗"),
    AdjustmentOperation.ADD: Label("Added floor", "增加面积"),
    AdjustmentOperation.SUBTRACT: Label("Subtracted floor", "扣除面积"),
}


def store_measurement_sheet(measurement: Measurement) -> Media:
    customer = measurement.customer
    measured_on = get_local_date(measurement.created_at, get_current_user().company.time_zone)
    blocks: list[Block] = [
        Facts(
            [
                (Label("Customer", "客户"), customer.name),
                (Label("Address", "地址"), customer.address),
                (Label("Measured by", "量房人"), measurement.author.display_name),
            ]
        ),
        Table(COLUMNS, _create_figure_rows(measurement.rooms)),
    ]
    if measurement.rooms:
        blocks += [
            Heading(Label("Room sketches", "房间示意图"), min_section_height=2 * SKETCH_HEIGHT),
            Text(SKETCH_NOTE, Tone.MUTED),
            RoomSketches(measurement.rooms),
        ]
    return store_company_pdf(
        TITLE,
        customer.name,
        blocks,
        subtitle=format_date(measured_on),
        is_draft=measurement.submitted_at is None,
    )


@dataclass(frozen=True)
class RoomSketches:
    rooms: Sequence[Room]

    def create_flowables(self, language: Language) -> list[Flowable]:
        column_width = CONTENT_WIDTH / SKETCH_COLUMN_COUNT
        sketches = [
            [
                create_paragraph(room.name, is_bold=True),
                draw_room(room, column_width, SKETCH_HEIGHT),
            ]
            for room in self.rooms
        ]
        details = [
            create_paragraph(_describe_room(room, language), size=SMALL_SIZE, tone=Tone.MUTED)
            for room in self.rooms
        ]
        widths = [column_width] * SKETCH_COLUMN_COUNT
        return [
            KeepTogether(
                [
                    create_grid([sketch_row], widths),
                    create_grid([detail_row], widths, splitInRow=1),
                    Spacer(0, BLOCK_GAP),
                ]
            )
            for sketch_row, detail_row in zip(
                split_into_rows(sketches, SKETCH_COLUMN_COUNT),
                split_into_rows(details, SKETCH_COLUMN_COUNT),
                strict=True,
            )
        ]


def _create_figure_rows(rooms: Sequence[Room]) -> list[Row]:
    rows: list[Row] = [
        [
            room.name,
            *map(format_number, (room.length_m, room.width_m, room.height_m)),
            *_format_figures([room]),
        ]
        for room in rooms
    ]
    return [*rows, TotalRow(Label("Total", "合计"), _format_figures(rooms))]


def _format_figures(rooms: Sequence[Room]) -> list[str]:
    return [format_number(calculate_base_quantity(kind, rooms)) for kind in FIGURE_KINDS]


def _describe_room(room: Room, language: Language) -> str:
    details: list[tuple[OpeningKind | AdjustmentOperation, Decimal, Decimal]] = [
        *((opening.kind, opening.width_m, opening.height_m) for opening in room.openings),
        *((part.operation, part.length_m, part.width_m) for part in room.floor_adjustments),
    ]
    return "\n".join(
        f"{DETAIL_LABELS[kind].translate(language)} "
        f"{format_number(first_side)} × {format_number(second_side)} m"
        for kind, first_side, second_side in details
    )
