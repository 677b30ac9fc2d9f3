import os
import subprocess
import sys

from fastapi.testclient import TestClient

PRODUCTION_ENVIRONMENT = {"DATABASE_URL": "postgresql://localhost/sallang", "SECRET_KEY": "s" * 32}


def run_python(arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
    )


def test_production_refuses_to_start_without_its_secret_and_database():
    result = run_python(["-m", "sallang.main"], DATABASE_URL="", SECRET_KEY="")

    assert result.returncode == 1
    assert "DATABASE_URL: Field required; SECRET_KEY: Field required" in result.stderr


def test_production_loads_no_dev_module():
    code = "import sys, sallang.main; print('dev' in sys.modules)"

    assert run_python(["-c", code], **PRODUCTION_ENVIRONMENT).stdout == "False\n"


def test_dev_server_reports_an_unreachable_database_in_one_sentence(tmp_path):
    result = run_python(["-m", "dev"], DATABASE_URL=f"postgresql:///sallang?host={tmp_path}")

    (message,) = result.stderr.splitlines()
    assert message.endswith("start the server, or set DATABASE_URL.")


def test_dev_routes_refuse_other_clients_than_loopback(app):
    assert TestClient(app, client=("192.0.2.1", 1)).get("/dev/accounts").status_code == 403


def test_dev_clock_can_be_set(anonymous_client, clock):
    anonymous_client.put("/dev/clock", json={"currentTime": "2030-03-01T12:00:00+09:00"})

    assert clock.get_current_time().isoformat().startswith("2030-03-01T03:00")


def test_tokens_stay_valid_when_the_dev_clock_moves(client):
    client.put("/dev/clock", json={"currentTime": "2035-01-01T00:00:00Z"}).raise_for_status()

    assert client.get("/me").status_code == 200
