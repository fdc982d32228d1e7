import pytest

from mortise.models.notifications import NotificationKind
from tests.notifications.factories import create_notification, list_texts
from tests.support.api import count_queries, read_body, read_items


def count_unread(member):
    return read_body(member.get("/notifications/unread-count"))["unreadCount"]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "Design rejected: Riverside · v2"), ("zh", "设计方案被驳回：Riverside · v2")],
)
def test_text_is_in_the_request_language(team, language, expected_text):
    create_notification(team.designer)

    response = team.designer.request("GET", "/notifications", {"Accept-Language": language})

    assert read_items(response)[0]["text"] == expected_text


def test_every_kind_has_its_own_text(team):
    for kind in NotificationKind:
        create_notification(team.designer, kind=kind)

    assert len(set(list_texts(team.designer))) == len(NotificationKind)


def test_braces_in_a_name_stay_text(team):
    create_notification(team.designer, subject="{title}", detail="")

    assert list_texts(team.designer) == ["Design rejected: {title}"]


def test_inbox_omits_notifications_of_colleagues(team):
    create_notification(team.designer)

    assert list_texts(team.admin) == []


def test_notification_of_a_colleague_is_not_found(team):
    notification = create_notification(team.designer)

    assert team.admin.post(f"/notifications/{notification.id}/read").status_code == 404


def test_reading_lowers_the_unread_count(team):
    notification = create_notification(team.designer)
    create_notification(team.designer)

    read_body(team.designer.post(f"/notifications/{notification.id}/read"))

    assert count_unread(team.designer) == 1


def test_reading_all_affects_only_the_own_inbox(team):
    create_notification(team.designer)
    create_notification(team.sales)

    read_body(team.designer.post("/notifications/read-all"))

    assert (count_unread(team.designer), count_unread(team.sales)) == (0, 1)


def test_list_filters_unread_notifications(team):
    notification = create_notification(team.designer)
    create_notification(team.designer, read=True)

    items = read_items(team.designer.get("/notifications", read="false"))

    assert [item["id"] for item in items] == [str(notification.id)]


def test_query_count_does_not_grow_with_the_page(team):
    for _ in range(5):
        create_notification(team.designer)

    assert count_queries(team.designer, "/notifications", limit=5) == count_queries(
        team.designer, "/notifications", limit=1
    )
