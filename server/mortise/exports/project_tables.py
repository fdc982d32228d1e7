from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from mortise.exports.tables import (
    ExportTable,
    define_column,
    define_money_column,
    define_number_column,
    define_wide_column,
)
from mortise.models.companies import User
from mortise.models.customers import Customer
from mortise.models.designs import Design
from mortise.models.handovers import Handover, WarrantyTicket
from mortise.models.inspections import Defect, Inspection
from mortise.models.projects import Project
from mortise.models.stages import SiteLog, Stage
from mortise.pdf import Label

PROJECT_COLUMNS = (
    define_wide_column("Project", "项目", Project.name),
    define_column("Customer", "客户", Customer.name),
)

_designer = aliased(User)
_manager = aliased(User)


def select_by_project(model: Any, *sort_columns: Any) -> Select[Any]:
    """Select the records of `model` with what `PROJECT_COLUMNS` need, project by project."""
    return (
        select(model)
        .join(Project, Project.id == model.project_id)
        .join(Project.customer)
        .order_by(Project.created_at, Project.id, *sort_columns)
    )


PROJECT_TABLE = ExportTable(
    Label("Projects", "项目"),
    select(Project)
    .join(Project.customer)
    .outerjoin(Project.designer.of_type(_designer))
    .outerjoin(Project.pm.of_type(_manager))
    .order_by(Project.created_at, Project.id),
    [
        *PROJECT_COLUMNS,
        define_column("Stage", "阶段", Project.stage),
        define_column("Designer", "设计师", _designer.display_name),
        define_column("Project manager", "项目经理", _manager.display_name),
        define_money_column("Contract amount", "合同金额", Project.contract_amount),
        define_column("Created", "创建时间", Project.created_at),
        define_column("Completed", "竣工日期", Project.completed_on),
        define_wide_column("Cancellation reason", "取消原因", Project.cancellation_reason),
    ],
)

DESIGN_TABLE = ExportTable(
    Label("Designs", "设计方案"),
    select_by_project(Design, Design.version),
    [
        *PROJECT_COLUMNS,
        define_column("Version", "版本", Design.version),
        define_wide_column("Title", "标题", Design.title),
        define_column("Status", "状态", Design.state),
        define_column("Reviewed", "审核时间", Design.reviewed_at),
        define_wide_column("Review comment", "审核意见", Design.review_comment),
    ],
)

STAGE_TABLE = ExportTable(
    Label("Stages", "施工阶段"),
    select_by_project(Stage, Stage.order),
    [
        *PROJECT_COLUMNS,
        define_column("Stage", "阶段", Stage.name),
        define_column("Status", "状态", Stage.state),
        define_column("Progress (%)", "进度（%）", Stage.percent),
        define_column("Planned start", "计划开始", Stage.planned_start),
        define_column("Planned end", "计划结束", Stage.planned_end),
        define_column("Actual start", "实际开始", Stage.actual_start),
        define_column("Actual end", "实际结束", Stage.actual_end),
    ],
)

SITE_LOG_TABLE = ExportTable(
    Label("Site logs", "施工日志"),
    select_by_project(Stage, SiteLog.created_at)
    .join(SiteLog, SiteLog.stage_id == Stage.id)
    .join(SiteLog.author),
    [
        *PROJECT_COLUMNS,
        define_column("Stage", "阶段", Stage.name),
        define_column("Time", "时间", SiteLog.created_at),
        define_column("Author", "记录人", User.display_name),
        define_wide_column("Text", "内容", SiteLog.text),
    ],
)

INSPECTION_TABLE = ExportTable(
    Label("Inspections", "巡检"),
    select_by_project(Inspection, Inspection.at).join(Inspection.inspector),
    [
        *PROJECT_COLUMNS,
        define_column("Time", "时间", Inspection.at),
        define_column("Inspector", "监理", User.display_name),
        define_number_column("Score", "得分", Inspection.score),
        define_column("Critical item failed", "主控项目不合格", Inspection.has_critical_failure),
        define_column("Voided", "作废时间", Inspection.voided_at),
    ],
)

DEFECT_TABLE = ExportTable(
    Label("Defects", "整改项"),
    select_by_project(Defect, Defect.created_at),
    [
        *PROJECT_COLUMNS,
        define_wide_column("Item", "检查项", Defect.item_text),
        define_wide_column("Note", "说明", Defect.note),
        define_column("Status", "状态", Defect.state),
        define_column("Due", "整改期限", Defect.due_date),
    ],
)

HANDOVER_TABLE = ExportTable(
    Label("Handovers", "竣工交付"),
    select_by_project(Handover),
    [
        *PROJECT_COLUMNS,
        define_column("Date", "交付日期", Handover.handed_over_on),
        define_column("Warranty ends", "保修截止", Handover.warranty_ends_on),
        define_column(
            "Waterproofing ends", "防水保修截止", Handover.waterproofing_warranty_ends_on
        ),
        define_wide_column("Note", "备注", Handover.note),
    ],
)

WARRANTY_TICKET_TABLE = ExportTable(
    Label("Warranty tickets", "保修单"),
    select_by_project(WarrantyTicket, WarrantyTicket.created_at).join(WarrantyTicket.assignee),
    [
        *PROJECT_COLUMNS,
        define_wide_column("Problem", "问题", WarrantyTicket.title),
        define_column("Assignee", "负责人", User.display_name),
        define_column("Reported", "报修日期", WarrantyTicket.reported_on),
        define_column("Due", "期限", WarrantyTicket.due_date),
        define_column("Status", "状态", WarrantyTicket.state),
        define_wide_column("Resolution", "处理结果", WarrantyTicket.resolution_note),
    ],
)

TABLES = (
    PROJECT_TABLE,
    DESIGN_TABLE,
    STAGE_TABLE,
    SITE_LOG_TABLE,
    INSPECTION_TABLE,
    DEFECT_TABLE,
    HANDOVER_TABLE,
    WARRANTY_TICKET_TABLE,
)
