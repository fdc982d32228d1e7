from datetime import UTC, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import Enum

from mortise.core.localization import Language
from mortise.exports.service import COMPANY_TABLES
from mortise.exports.value_labels import VALUE_LABELS
from mortise.models.companies import Role
from tests.budgets.factories import create_approved_budget, link_measurement
from tests.catalog.factories import PriceItemFactory
from tests.imports.flow import import_file, read_sample
from tests.measurements.factories import create_room
from tests.media.files import download_file
from tests.support.api import read_body, read_items
from tests.support.factories import update_record


def download_export(team, name):
    return download_file(team.app, read_body(team.admin.post(f"/exports/{name}"))["url"]).data


def export_company(team):
    return load_workbook(BytesIO(download_export(team, "company")))


def list_rows(worksheet):
    titles, *rows = worksheet.values
    return [dict(zip(titles, row, strict=True)) for row in rows]


@pytest.mark.parametrize("language", Language)
def test_exported_price_list_imports_without_changes(team, other_team, language):
    update_record(team.company, language=language)
    values = {"note": "=A1", "wastage_rate": Decimal("0.05"), "coverage_per_unit": Decimal(35)}
    team.create(PriceItemFactory, name="Emulsion", **values)

    import_file(other_team.admin, download_export(team, "price-list"))

    keys = ("category", "name", "unit", "unitPrice", "note", "wastageRate", "coveragePerUnit")
    [item] = read_items(other_team.admin.get("/price-items"))
    expected = ["Tiling", "Emulsion", "m²", "120.00", "=A1", "0.0500", "35.000"]
    assert [item[key] for key in keys] == expected


def test_imported_note_stays_text_in_the_export(team):
    import_file(team.admin, read_sample("customers.xlsx"), "customers")

    notes = [(cell.data_type, cell.value) for cell in export_company(team)["客户"]["G"]]

    assert ("s", "+2间卧室要改") in notes


def test_times_are_in_the_companys_time_zone(team):
    team.create_customer(created_at=datetime(2027, 1, 1, 20, tzinfo=UTC))

    [customer] = list_rows(export_company(team)["客户"])

    assert customer["创建时间"].isoformat() == "2027-01-02T04:00:00"


def test_roles_are_exported_in_the_companys_language(team):
    team.add_member(*Role, display_name="Li Na")

    staff = {row["姓名"]: row for row in list_rows(export_company(team)["员工"])}

    assert staff["Li Na"]["角色"] == "管理员, 销售顾问, 设计师, 审核人, 项目经理, 监理"


def test_booleans_are_exported_in_the_companys_language(team):
    team.add_member("sales", active=False)

    assert {row["在职"] for row in list_rows(export_company(team)["员工"])} == {"是", "否"}


def test_lines_of_an_approved_budget_are_exported(team):
    create_approved_budget(team, team.create_project())

    [line] = list_rows(export_company(team)["已通过预算明细"])

    assert (line["项目名称"], line["数量"], line["金额"]) == ("Lay floor tiles", 14, 1680)


def test_export_holds_no_record_of_another_company(team, other_team):
    project = other_team.create_project()
    link_measurement(other_team, project, create_room())
    create_approved_budget(other_team, project)
    other_team.create(PriceItemFactory)

    row_counts = {sheet.title: len(list_rows(sheet)) for sheet in export_company(team)}

    assert {title: count for title, count in row_counts.items() if count} == {"员工": 1}


def test_company_export_is_recorded_in_the_history(team):
    export_company(team)

    assert [entry["verb"] for entry in read_items(team.admin.get("/activity"))] == ["exported"]


def test_every_exported_enum_value_has_a_label():
    types = [column.expression.type for table in COMPANY_TABLES for column in table.columns]

    values = {value for each in types if isinstance(each, Enum) for value in each.enums}

    assert values == VALUE_LABELS.keys()
