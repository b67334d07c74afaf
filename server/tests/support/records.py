from typing import Any
from uuid import UUID


def build_favourite(entry_id: int, **overrides: Any) -> dict[str, Any]:
    return {"entryId": entry_id, "addedAt": 100, "updatedAt": 100, "deleted": False, **overrides}


def build_quiz_session(index: int, **overrides: Any) -> dict[str, Any]:
    content = {
        "source": "cefr",
        "sourceValue": "A1",
        "length": 10,
        "status": "abandoned",
        "startedAt": 100,
        "endedAt": 200,
        "answers": [{"entryId": 7, "chosen": "m", "correct": True, "at": 150}],
    }
    return {"id": str(UUID(int=index)), "content": {**content, **overrides}}


def build_quiz_tombstone(index: int) -> dict[str, Any]:
    return {"id": str(UUID(int=index)), "content": None}
