from collections.abc import Callable
from functools import partial

from tests.support.api import SignedInDevice, run_concurrently
from tests.support.records import build_favourite

WRITER_COUNT = 4
ROWS_PER_WRITER = 100


def test_a_reader_misses_no_row_of_concurrent_writers(device: SignedInDevice) -> None:
    finished_writers: list[int] = []
    pulled_entry_ids: list[int] = []

    def write_rows(writer_index: int) -> None:
        try:
            for row_index in range(ROWS_PER_WRITER):
                entry_id = writer_index * ROWS_PER_WRITER + row_index + 1
                assert device.push([build_favourite(entry_id)]).status_code == 200
        finally:
            finished_writers.append(writer_index)

    def read_rows() -> None:
        cursor, is_last_pull = 0, False
        while not is_last_pull:
            is_last_pull = len(finished_writers) == WRITER_COUNT
            page = device.pull(cursor)
            cursor = page["nextSince"]
            pulled_entry_ids.extend(favourite["entryId"] for favourite in page["favourites"])

    writers: list[Callable[[], None]] = [partial(write_rows, i) for i in range(WRITER_COUNT)]
    run_concurrently([*writers, read_rows])

    assert sorted(pulled_entry_ids) == list(range(1, 401))


def test_the_newest_of_concurrent_writes_to_one_entry_wins(device: SignedInDevice) -> None:
    run_concurrently(
        [partial(device.push, [build_favourite(1, updatedAt=time_ms)]) for time_ms in range(12)]
    )

    assert device.pull()["favourites"] == [build_favourite(1, updatedAt=11)]
