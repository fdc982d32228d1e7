"""HTTP clients and assertions for the tests."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import Engine, event


class RecordingCodeSender:
    def __init__(self):
        self.codes_by_phone = {}

    def send_code(self, phone, code):
        self.codes_by_phone[phone] = code


class ApiClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.app.test_client().open(
            path, method=method, headers=authorization | (headers or {}), **options
        )

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json=json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json=json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json=json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


def read_body(response):
    """Return the JSON of a successful response."""
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def read_items(response):
    return read_body(response)["items"]


def read_error(response):
    """Return `(status, code)`."""
    return response.status_code, response.json.get("code")


def read_field_errors(response):
    """Return `{field: code}` of a 422 response."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json["fieldErrors"]}


def send_concurrently(*senders):
    """Call each of `senders` in its own thread at the same moment, and return the responses."""
    barrier = Barrier(len(senders))

    def send(sender):
        barrier.wait()
        return sender()

    with ThreadPoolExecutor(len(senders)) as executor:
        return list(executor.map(send, senders))


@contextmanager
def record_statements():
    statements = []

    def append_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)


def count_queries(client, path, **query):
    with record_statements() as statements:
        read_body(client.get(path, **query))
    return len(statements)
