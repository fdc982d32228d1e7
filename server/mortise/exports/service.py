from collections.abc import Sequence

from mortise.activity.service import record_activity
from mortise.exports import customer_tables, money_tables, project_tables
from mortise.exports.tables import ExportTable, create_sheet
from mortise.media.service import store_generated_file
from mortise.models.activity import ActivityVerb
from mortise.models.companies import Company
from mortise.models.media import Media
from mortise.pdf import Label
from mortise.spreadsheets.writer import write_workbook

COMPANY_EXPORT_TITLE = Label("Company records", "公司数据")
COMPANY_TABLES = (*customer_tables.TABLES, *project_tables.TABLES, *money_tables.TABLES)


def export_price_list(company: Company) -> Media:
    """The importer reads the result back without changes."""
    table = money_tables.PRICE_LIST_TABLE
    return _store_workbook(table.name, [table], company)


def export_company_records(company: Company) -> Media:
    record_activity(ActivityVerb.EXPORTED, company, None, subject=company.name)
    return _store_workbook(COMPANY_EXPORT_TITLE, COMPANY_TABLES, company)


def _store_workbook(title: Label, tables: Sequence[ExportTable], company: Company) -> Media:
    content = write_workbook(create_sheet(table, company) for table in tables)
    file_name = f"{title.translate(company.language)} {company.today}.xlsx"
    return store_generated_file(content, file_name)
