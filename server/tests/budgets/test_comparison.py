from tests.budgets.factories import (
    create_approved_budget,
    create_draft,
    create_line,
    patch_budget,
    post_budget,
)
from tests.catalog.factories import PriceItemFactory
from tests.support.api import read_body


def fetch_comparison(team, budget):
    return read_body(team.reviewer.get(f"/budgets/{budget['id']}/comparison"))


def get_quantities(change):
    return tuple(line and line["qty"] for line in (change["previous"], change["current"]))


def test_first_version_has_no_changes(team, project):
    comparison = fetch_comparison(team, create_draft(team, project))

    assert (comparison["previousVersion"], comparison["changes"]) == (None, [])


def test_changed_added_and_removed_lines_are_listed(team, project):
    kept_line, changed_line, removed_line = (create_line(qty=qty) for qty in "123")
    source = create_approved_budget(team, project, kept_line, changed_line, removed_line)
    draft = read_body(post_budget(team, project, sourceId=source["id"]))
    lines = [kept_line, changed_line | {"qty": "4"}, create_line(qty="5")]
    read_body(patch_budget(team, draft, lines=lines))

    changes = fetch_comparison(team, draft)["changes"]

    expected_quantities = [("2.000", "4.000"), (None, "5.000"), ("3.000", None)]
    assert list(map(get_quantities, changes)) == expected_quantities


def test_only_prices_that_differ_from_the_price_list_are_listed(team, project):
    price_item_id = team.create(PriceItemFactory).id
    lines = [create_line(priceItemId=price_item_id, unitPrice=price) for price in ("120", "99")]

    (difference,) = fetch_comparison(team, create_draft(team, project, *lines))["priceDifferences"]

    assert (difference["line"]["unitPrice"], difference["listPrice"]) == ("99.00", "120.00")


def test_free_line_is_reported_as_unlisted(team, project):
    draft = create_draft(team, project)

    assert fetch_comparison(team, draft)["unlistedLines"] == draft["lines"]


def test_price_of_another_company_is_never_shown(team, other_team, project):
    line = create_line(priceItemId=other_team.create(PriceItemFactory).id, unitPrice="1")

    assert fetch_comparison(team, create_draft(team, project, line))["priceDifferences"] == []
