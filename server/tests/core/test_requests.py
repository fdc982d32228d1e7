import pytest

from tests.support.api import read_body, read_error, read_field_errors


def test_pages_hold_every_record_once(team):
    expected_ids = [str(team.create_customer().id) for _ in range(5)][::-1]

    page = read_body(team.sales.get("/customers", limit=2))
    listed_ids = [item["id"] for item in page["items"]]
    while page["nextCursor"]:
        page = read_body(team.sales.get("/customers", limit=2, cursor=page["nextCursor"]))
        listed_ids += [item["id"] for item in page["items"]]

    assert listed_ids == expected_ids


def test_invalid_cursor_is_a_field_error(team):
    assert read_field_errors(team.sales.get("/customers", cursor="x")) == {"cursor": "invalid"}


@pytest.mark.parametrize(("limit", "expected_status"), [(100, 200), (101, 422)])
def test_page_size_is_limited_to_100(team, limit, expected_status):
    assert team.sales.get("/customers", limit=limit).status_code == expected_status


def test_oversized_json_body_names_the_limit(team):
    response = team.sales.post("/customers", {"notes": "x" * 5 * 2**20})

    assert (response.status_code, response.json["details"]) == (413, {"limitMb": "5"})


def test_malformed_json_is_a_bad_request(team):
    response = team.sales.request("POST", "/customers", data="{", content_type="application/json")

    assert read_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", ["[" * 100_000, "1" * 5000], ids=["nesting", "digits"])
def test_json_beyond_the_decoder_is_a_bad_request(team, body):
    response = team.sales.request("POST", "/customers", data=body, content_type="application/json")

    assert read_error(response) == (400, "bad_request")


def test_unknown_key_with_a_lone_surrogate_is_a_field_error(team):
    body = '{"\\ud800": 1}'

    response = team.sales.request("POST", "/customers", data=body, content_type="application/json")

    assert "?" in read_field_errors(response)


def test_field_errors_are_limited_to_100(team):
    response = team.sales.post("/customers", {f"key{index}": 0 for index in range(200)})

    assert len(read_field_errors(response)) == 100


def test_unknown_route_has_the_error_format(team):
    assert read_error(team.sales.get("/unknown")) == (404, "not_found")


def test_missing_key_is_reported_as_required(team):
    response = team.sales.post("/customers", {"name": "Wang Lei", "phone": "13800138000"})

    assert read_field_errors(response) == {"id": "required"}
