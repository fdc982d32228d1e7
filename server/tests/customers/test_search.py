import pytest

from tests.support.api import read_body, read_items


def search_names(team, search_text):
    return [
        item["name"] for item in read_items(team.sales.get("/customers", searchText=search_text))
    ]


@pytest.mark.parametrize(
    "search_text", ["王", "王磊", "wanglei", "Wang Lei", "wl", "滨江", "2-1102", "１１０２"]
)
def test_search_finds_name_pinyin_and_address(team, search_text):
    team.create_customer(name="王磊", address="滨江花园 2-1102", phone="13800000001")
    team.create_customer(name="李娜", address="枫林苑", phone="13800000002")

    assert search_names(team, search_text) == ["王磊"]


def test_search_finds_the_reading_of_a_listed_phrase(team):
    team.create_customer(name="格力空调")

    assert search_names(team, "kongtiao") == ["格力空调"]


def test_search_finds_a_term_with_pattern_characters(team):
    team.create_customer(name="A_1%\\B")

    assert search_names(team, "_1%\\b") == ["A_1%\\B"]


def test_search_finds_the_surname_reading(team):
    team.create_customer(name="曾强")

    assert search_names(team, "zengqiang") == ["曾强"]


@pytest.mark.parametrize("search_text", ["%", "_", "王%磊", "w_ng", "\\", "磊王"])
def test_search_text_is_literal(team, search_text):
    team.create_customer(name="王磊")

    assert search_names(team, search_text) == []


def test_search_follows_a_rename(team):
    customer = team.create_customer(name="王磊")
    changes = {"updatedAt": customer.updated_at.isoformat(), "name": "李娜"}
    read_body(team.owner.patch(f"/customers/{customer.id}", changes))

    assert (search_names(team, "王"), search_names(team, "lina")) == ([], ["李娜"])
