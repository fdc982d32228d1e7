from sqlalchemy import Numeric, Text, select, true

from mortise.exports.tables import (
    ExportTable,
    define_column,
    define_number_column,
    define_wide_column,
    unnest_documents,
)
from mortise.models.companies import User
from mortise.models.customers import Appointment, Customer, FollowUp
from mortise.models.measurements import Measurement
from mortise.pdf import Label

CUSTOMER_COLUMNS = (
    define_column("Customer", "客户", Customer.name),
    define_column("Phone", "电话", Customer.phone),
)
"""The phone is unmasked, because only an admin exports."""

_rooms = unnest_documents(
    Measurement.rooms, name=Text, length_m=Numeric, width_m=Numeric, height_m=Numeric
)

CUSTOMER_TABLE = ExportTable(
    Label("Customers", "客户"),
    select(Customer).join(Customer.owner).order_by(Customer.created_at, Customer.id),
    [
        *CUSTOMER_COLUMNS,
        define_wide_column("Address", "地址", Customer.address),
        define_number_column("Area (m²)", "面积（m²）", Customer.area_m2),
        define_column("Source", "来源", Customer.source),
        define_column("Budget range", "预算范围", Customer.budget_range),
        define_wide_column("Notes", "备注", Customer.notes),
        define_column("Status", "状态", Customer.status),
        define_column("Owner", "负责人", User.display_name),
        define_column("Created", "创建时间", Customer.created_at),
        define_column("Archived", "归档时间", Customer.archived_at),
    ],
)

FOLLOW_UP_TABLE = ExportTable(
    Label("Follow-ups", "跟进"),
    select(FollowUp)
    .join(Customer, Customer.id == FollowUp.customer_id)
    .join(FollowUp.author)
    .order_by(FollowUp.created_at),
    [
        *CUSTOMER_COLUMNS,
        define_column("Time", "时间", FollowUp.created_at),
        define_column("Author", "跟进人", User.display_name),
        define_wide_column("Text", "内容", FollowUp.text),
        define_column("Next follow-up", "下次跟进", FollowUp.next_at),
    ],
)

VISIT_TABLE = ExportTable(
    Label("Visits", "量房预约"),
    select(Appointment)
    .join(Appointment.customer)
    .join(Appointment.designer)
    .order_by(Appointment.at),
    [
        *CUSTOMER_COLUMNS,
        define_column("Time", "时间", Appointment.at),
        define_column("Designer", "设计师", User.display_name),
        define_column("Status", "状态", Appointment.state),
    ],
)

ROOM_TABLE = ExportTable(
    Label("Measured rooms", "量房数据"),
    select(Measurement)
    .join(Measurement.customer)
    .join(_rooms, true())
    .order_by(Measurement.created_at),
    [
        *CUSTOMER_COLUMNS,
        define_column("Submitted", "提交时间", Measurement.submitted_at),
        define_column("Room", "房间", _rooms.c.name),
        define_number_column("Length (m)", "长（m）", _rooms.c.length_m),
        define_number_column("Width (m)", "宽（m）", _rooms.c.width_m),
        define_number_column("Height (m)", "高（m）", _rooms.c.height_m),
    ],
)

STAFF_TABLE = ExportTable(
    Label("Staff", "员工"),
    select(User).order_by(User.created_at),
    [
        define_column("Name", "姓名", User.display_name),
        define_column("Phone", "电话", User.phone),
        define_wide_column("Roles", "角色", User.roles),
        define_column("Active", "在职", User.active),
    ],
)

TABLES = (CUSTOMER_TABLE, FOLLOW_UP_TABLE, VISIT_TABLE, ROOM_TABLE, STAFF_TABLE)
