import re
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Barrier
from typing import Any, TypeVar

from django.core import mail
from django.db import connection
from rest_framework.test import APIClient

from accounts.models import Provider
from accounts.providers.identity import Identity
from accounts.services import sign_in
from accounts.sessions import Session

Result = TypeVar("Result")


def post_json(path: str, body: object, **request_meta: Any) -> Any:
    return APIClient().post(path, body, format="json", **request_meta)


def get_error(response: Any) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def find_code(text: str) -> str:
    return str(re.findall(r"[0-9]{6}", text)[0])


def request_code(address: str, **request_meta: Any) -> str:
    response = post_json("/auth/email/request", {"email": address}, **request_meta)
    assert response.status_code == 204
    return find_code(str(mail.outbox[-1].body))


def verify_code(address: str, code: str, **request_meta: Any) -> Any:
    return post_json("/auth/email/verify", {"email": address, "code": code}, **request_meta)


def get_other_code(code: str) -> str:
    return "000000" if code != "000000" else "000001"


@dataclass
class SignedInDevice:
    session: Session

    @classmethod
    def create(cls, address: str) -> "SignedInDevice":
        return cls(sign_in(identity=Identity(Provider.EMAIL, address, address)))

    @property
    def client(self) -> APIClient:
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {self.session.access_token}")
        return client

    def push(self, favourites: Any = (), quiz_sessions: Any = ()) -> Any:
        body = {"favourites": favourites, "quizSessions": quiz_sessions}
        return self.client.post("/sync", body, format="json")

    def pull(self, since: int = 0) -> Any:
        response = self.client.get("/sync", {"since": since})
        assert response.status_code == 200
        return response.json()

    def refresh(self) -> Any:
        return post_json("/auth/refresh", {"refreshToken": self.session.refresh_token})


def run_concurrently(actions: list[Callable[[], Result]]) -> list[Result]:
    """Starts all actions at once, each on its own thread and database connection."""
    barrier = Barrier(len(actions))

    def run_action(action: Callable[[], Result]) -> Result:
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
