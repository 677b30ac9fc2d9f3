import pytest
from typer.testing import CliRunner

from sallang.cli import cli

pytestmark = [pytest.mark.commits, pytest.mark.usefixtures("database")]


@pytest.fixture
def run_command(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda arguments, **options: runner.invoke(cli, f"event {arguments}", **options)


@pytest.mark.parametrize("ends_at", ["2027-03-01", "2027-03-01T00:00", "2027-02-28T15:00:00Z"])
def test_created_event_is_listed_in_seoul_time(run_command, ends_at):
    run_command(f"create --starts-at 2027-02-01 --ends-at {ends_at}")

    period = run_command("list").output.split()[1:]
    assert period == ["2027-02-01T00:00:00+09:00", "2027-03-01T00:00:00+09:00"]


def test_end_before_the_start_is_refused(run_command):
    result = run_command("create --starts-at 2027-02-01 --ends-at 2027-01-01")

    assert result.exit_code == 1
    assert "must be after starts_at" in result.output


def test_event_is_deleted_after_confirmation(run_command):
    event_id = run_command("create --starts-at 2027-02-01 --ends-at 2027-03-01").output.split()[0]

    run_command(f"delete {event_id}", input="y\n")

    assert run_command("list").output == ""
