from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from mortise.models.catalog import StageTemplate, StageTemplateItem
from mortise.models.inspections import Defect, Inspection
from mortise.models.stages import SiteLog, Stage, StageState
from tests.support.factories import RecordFactory, session

PLAN_START = date(2030, 3, 1)
STAGE_DAYS = 5


class StageFactory(RecordFactory):
    class Meta:
        model = Stage

    order = 0
    name = "Tiling"
    planned_start = PLAN_START
    planned_end = PLAN_START + timedelta(days=STAGE_DAYS - 1)


class SiteLogFactory(RecordFactory):
    class Meta:
        model = SiteLog

    text = "Kitchen walls finished."


class PlanTemplateFactory(RecordFactory):
    class Meta:
        model = StageTemplate

    name = "Flat"
    items = (
        StageTemplateItem(name="Demolition", duration_days=3),
        StageTemplateItem(name="Tiling", duration_days=10),
    )


def create_stages(team, project, *states, start=PLAN_START):
    """Create a five-day stage in each of `states`, named from "Stage 1" and run on time."""
    stages = []
    for order, state in enumerate(map(StageState, states)):
        planned_start = start + timedelta(days=order * STAGE_DAYS)
        planned_end = planned_start + timedelta(days=STAGE_DAYS - 1)
        is_done = state == StageState.DONE
        stage = team.create(
            StageFactory,
            project_id=project.id,
            order=order,
            name=f"Stage {order + 1}",
            state=state,
            percent=100 if is_done else 0,
            planned_start=planned_start,
            planned_end=planned_end,
            actual_start=None if state == StageState.PENDING else planned_start,
            actual_end=planned_end if is_done else None,
        )
        stages.append(stage)
    return stages


def create_defect(team, project, stage=None, **values):
    inspection = Inspection(
        company_id=team.company.id,
        project_id=project.id,
        inspector_id=team.inspector.id,
        stage_id=stage and stage.id,
        at=datetime.now(UTC),
        score=Decimal("66.67"),
    )
    session.add(inspection)
    session.commit()
    defaults = {"item_text": "Hollow tile", "photo": "a.jpg", "note": "", "due_date": PLAN_START}
    defect = Defect(
        company_id=team.company.id,
        project_id=project.id,
        inspection_id=inspection.id,
        **defaults | values,
    )
    session.add(defect)
    session.commit()
    return defect
