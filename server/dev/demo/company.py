from dev.demo.context import Demo
from mortise.accounts.sessions import get_or_create_account
from mortise.core.localization import Language
from mortise.models.companies import Role
from mortise.onboarding.service import add_member, create_company

COMPANY_NAME = "Qinghe Decor 清禾装饰"
ADMIN_LOGIN = ("Zhang Wei", "13900000001")
STAFF_LOGINS = {
    Role.SALES: ("Li Na", "13900000002"),
    Role.DESIGNER: ("Zhao Yi", "13900000003"),
    Role.REVIEWER: ("Qian Hui", "13900000004"),
    Role.PM: ("Deng Kai", "13900000005"),
    Role.INSPECTOR: ("Fan Wei", "13900000006"),
}


def create_demo_company() -> Demo:
    admin_name, admin_phone = ADMIN_LOGIN
    admin_account = get_or_create_account(admin_phone)
    admin = create_company(admin_account.id, COMPANY_NAME, admin_name, [], Language.ENGLISH)
    staff = {Role.ADMIN: admin}
    for role, (name, phone) in STAFF_LOGINS.items():
        staff[role] = add_member(
            admin.company_id, get_or_create_account(phone).id, name, [role.value]
        )
    return Demo(admin.company, staff)
