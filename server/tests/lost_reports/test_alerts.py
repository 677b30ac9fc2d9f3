from functools import partial

import pytest
from sqlalchemy import update

from dev.services import create_dev_services
from sallang.accounts.models import User
from sallang.context import AppContext
from sallang.core.database import Database, create_database_engine
from sallang.core.geography import Coordinate
from sallang.lost_reports.jobs import process_open_reports, remind_expiring_reports
from sallang.notifications import delivery
from tests.factories.clock import advance_clock
from tests.factories.dogs import create_dog
from tests.factories.lost_reports import end_report, file_report
from tests.factories.notifications import deliver_pushes, get_inbox, register_phone
from tests.factories.places import SEONGSU
from tests.support import run_concurrently

METERS_PER_LATITUDE_DEGREE = 110_990


def list_kinds(client):
    return [item["kind"] for item in get_inbox(client)]


def test_neighbor_gets_one_push_that_links_to_the_report(neighbor, report, run_workers):
    run_workers()

    (message,) = run_workers()

    assert message.token == f"token-{neighbor.user.id}"
    assert message.data["path"] == f"lost-reports/{report['id']}"


def test_request_does_not_wait_for_delivery(neighbor, report, services):
    assert services.push_sender.messages == []


def test_alert_holds_no_text_that_a_user_typed(neighbor, report, run_workers):
    (message,) = run_workers()

    assert message.title == "근처에서 강아지를 찾고 있어요"
    assert message.body == "서울 성동구 성수동1가에서 소형견을 잃어버렸어요. 전단을 확인해 주세요."


@pytest.mark.parametrize(("distance_meters", "expected_push_count"), [(2990, 1), (3010, 0)])
def test_alert_radius_is_3_km(
    neighbor, report, session, run_workers, distance_meters, expected_push_count
):
    home_lat = SEONGSU.lat + distance_meters / METERS_PER_LATITUDE_DEGREE
    session.execute(
        update(User).filter_by(id=neighbor.user.id).values(home_lat=home_lat, home_lon=SEONGSU.lon)
    )

    assert len(run_workers()) == expected_push_count


def test_reporter_is_not_alerted(client, report, run_workers):
    client.patch("/me", json={"homeArea": SEONGSU.model_dump()})

    run_workers()

    assert get_inbox(client) == []


@pytest.mark.parametrize("home_area", [SEONGSU, Coordinate(lat=35.1, lon=129.03)])
def test_carer_gets_one_notice_wherever_they_live(other_client, report, run_workers, home_area):
    other_client.patch("/me", json={"homeArea": home_area.model_dump()})

    run_workers()

    assert list_kinds(other_client) == ["lost_report_filed"]


def test_user_gets_at_most_10_alerts_a_day(neighbor, dog, sign_in, session, clock, run_workers):
    def file_report_as_new_user():
        reporter = sign_in()
        file_report(reporter, create_dog(session, reporter.user))

    for _ in range(11):
        file_report_as_new_user()
    assert len(run_workers()) == 10

    advance_clock(clock, hours=12)
    file_report_as_new_user()
    assert len(run_workers()) == 11


def test_failure_is_logged_and_each_recipient_gets_one_push_after_recovery(
    client, dog, neighbor, sign_in, clock, run_workers, caplog
):
    tokens = [register_phone(neighbor), register_phone(sign_in(home_area=SEONGSU))]
    client.put("/dev/push-failure", json={"isFailing": True})
    file_report(client, dog)
    assert run_workers() == []
    assert "Push delivery failed for 2 messages" in caplog.text

    client.put("/dev/push-failure", json={"isFailing": False})
    for _ in range(2):
        advance_clock(clock, minutes=1)
        run_workers()

    messages = client.get("/dev/push-messages").json()["items"]
    assert sorted(message["token"] for message in messages) == sorted(tokens)


def test_failed_alert_is_not_retried_after_the_dog_is_found(
    client, neighbor, report, services, clock, run_workers
):
    services.push_sender.is_failing = True
    run_workers()
    end_report(client, report)
    services.push_sender.is_failing = False
    advance_clock(clock, minutes=1)

    assert run_workers() == []


def test_queued_alert_survives_a_restart(neighbor, report, context, clock):
    process_open_reports(context)
    restarted_services = create_dev_services(context.settings)
    restarted_services.clock.set_current_time(clock.get_current_time())

    messages = deliver_pushes(AppContext(context.settings, context.database, restarted_services))

    assert len(messages) == 1


@pytest.mark.commits
def test_two_server_processes_send_one_push_per_recipient(
    client, dog, sign_in, settings, services, monkeypatch
):
    """Each process is represented by a connection pool of its own: they share nothing else."""
    monkeypatch.setattr(delivery, "BATCH_SIZE", 3)
    tokens = [register_phone(sign_in(home_area=SEONGSU)) for _ in range(30)]
    engines = [create_database_engine(settings.database_url) for _ in range(2)]
    contexts = [AppContext(settings, Database(engine, engine), services) for engine in engines]
    file_report(client, dog)

    for worker in (process_open_reports, delivery.deliver_notifications):
        run_concurrently([partial(worker, context) for context in contexts])
    for engine in engines:
        engine.dispose()

    assert sorted(message.token for message in services.push_sender.messages) == sorted(tokens)


def test_alerted_user_sees_the_found_state_without_a_second_push(
    client, neighbor, report, run_workers
):
    run_workers()
    end_report(client, report)

    assert len(run_workers()) == 1
    assert get_inbox(neighbor)[0]["title"] == "강아지를 찾았어요"


@pytest.mark.parametrize(("age_days", "expected_kinds"), [(26, []), (27, ["lost_report_expiring"])])
def test_care_team_is_reminded_once_three_days_before_closing(
    client, report, context, clock, age_days, expected_kinds
):
    advance_clock(clock, days=age_days)

    remind_expiring_reports(context)
    remind_expiring_reports(context)

    assert list_kinds(client) == expected_kinds


def test_suspended_reporters_alert_is_not_pushed(
    client, neighbor, report, session, clock, run_workers
):
    suspension = update(User).values(suspended_at=clock.get_current_time())
    session.execute(suspension.filter_by(id=client.user.id))

    assert run_workers() == []
