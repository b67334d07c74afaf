from unittest.mock import Mock

import requests
from django.db.backends.signals import connection_created


def test_requests_reuse_database_connections(server_address: str) -> None:
    on_connection_created = Mock()
    connection_created.connect(on_connection_created)

    responses = [requests.get(f"http://{server_address}/health", timeout=30) for _ in range(30)]

    connection_created.disconnect(on_connection_created)
    assert {response.status_code for response in responses} == {200}
    assert on_connection_created.call_count <= 8
