import pytest

from tests.support.api import read_body, read_items
from tests.support.factories import AccountFactory
from tests.support.team import create_signed_in_client


@pytest.fixture
def create_founder(app, team):
    def create_company(language="en"):
        founder = create_signed_in_client(app, AccountFactory().id)
        body = {"name": "Test Decor", "displayName": "Zhang Wei"}
        read_body(founder.post("/companies", body, headers={"Accept-Language": language}))
        return founder

    return create_company


@pytest.mark.parametrize(
    ("path", "language", "expected_name"),
    [
        ("/price-items", "en", "Floor tiling"),
        ("/price-items", "zh", "地砖铺贴"),
        ("/stage-templates", "en", "Full renovation"),
        ("/stage-templates", "zh", "全屋装修"),
        ("/checklist-templates", "en", "Waterproofing"),
        ("/checklist-templates", "zh", "防水验收"),
        ("/budget-templates", "en", "Standard flat"),
        ("/budget-templates", "zh", "标准全屋报价"),
    ],
)
def test_starter_data_is_in_the_founders_language(create_founder, path, language, expected_name):
    records = read_items(create_founder(language).get(path))

    assert expected_name in [record["name"] for record in records]


def test_starter_prices_have_no_wastage_or_coverage(create_founder):
    items = read_items(create_founder().get("/price-items"))

    assert {(item["wastageRate"], item["coveragePerUnit"]) for item in items} == {(None, None)}


@pytest.mark.parametrize(
    ("path", "list_key"),
    [
        ("/stage-templates", "items"),
        ("/checklist-templates", "items"),
        ("/budget-templates", "lines"),
    ],
)
def test_starter_templates_pass_validation_when_saved_again(create_founder, path, list_key):
    founder = create_founder()

    statuses = {
        founder.patch(
            f"{path}/{template['id']}",
            {"updatedAt": template["updatedAt"], list_key: template[list_key]},
        ).status_code
        for template in read_items(founder.get(path))
    }

    assert statuses == {200}
