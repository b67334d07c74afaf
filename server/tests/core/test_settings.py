import subprocess
import sys
from pathlib import Path

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command

from tests.support.production import REQUIRED_ENVIRONMENT, load_production_settings

MANAGE_PATH = Path(__file__).parents[2] / "manage.py"


def test_the_default_settings_pass_the_deployment_check() -> None:
    result = subprocess.run(
        [sys.executable, MANAGE_PATH, "check", "--deploy", "--fail-level", "WARNING"],
        env=REQUIRED_ENVIRONMENT,
        capture_output=True,
        text=True,
    )

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_variable(name: str) -> None:
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({"SECRET_KEY": "short"}, "SECRET_KEY"),
        ({"DATABASE_URL": "sqlite://:memory:"}, "DATABASE_URL"),
        ({"APPLE_BUNDLE_ID": "app.wortfarbe"}, "APPLE_TEAM_ID"),
    ],
)
def test_production_refuses_an_invalid_configuration(
    overrides: dict[str, str], expected_name: str
) -> None:
    with pytest.raises(ImproperlyConfigured, match=expected_name):
        load_production_settings(**overrides)


def test_production_trusts_no_proxy_by_default() -> None:
    settings = load_production_settings()

    assert settings["REST_FRAMEWORK"]["NUM_PROXIES"] == 0
    assert settings["SECURE_PROXY_SSL_HEADER"] is None


def test_the_migrations_match_the_models(capsys: pytest.CaptureFixture[str]) -> None:
    call_command("makemigrations", "--check", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
