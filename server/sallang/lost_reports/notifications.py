"""The text of each notification about a lost report."""

import uuid
from collections.abc import Callable, Collection
from functools import partial

from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.core.rows import AnyRow
from sallang.dogs.models import Dog
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.wording import KOREAN_SIZES
from sallang.moderation.visibility import is_published
from sallang.notifications.definition import (
    NotificationContent,
    NotificationDefinition,
    execute_for_subjects,
    is_requested_subject,
)
from sallang.notifications.definition import NotificationText as Text
from sallang.notifications.models import NotificationGroup

KoreanAndEnglish = tuple[Text, Text]

SELECT_REPORTS = (
    select(
        LostReport.id,
        LostReport.status,
        LostReport.region_label,
        LostReport.region_label_en,
        LostReport.expires_at,
        Dog.name,
        Dog.size,
    )
    .join(Dog)
    .where(is_requested_subject(LostReport.id), is_published(LostReport))
)
SELECT_SIGHTINGS = (
    select(
        Sighting.id,
        Sighting.report_id,
        Sighting.region_label,
        Sighting.region_label_en,
        LostReport.status,
        Dog.name,
    )
    .join_from(Sighting, LostReport, LostReport.id == Sighting.report_id)
    .join(Dog)
    .where(is_requested_subject(Sighting.id), is_published(Sighting))
)


def build_alert(report: AnyRow) -> KoreanAndEnglish:
    """The text reaches strangers, so it holds nothing that a user typed, not even the name."""
    return (
        Text(
            "근처에서 강아지를 찾고 있어요",
            f"{report.region_label}에서 {KOREAN_SIZES[report.size]}을 잃어버렸어요. "
            "전단을 확인해 주세요.",
        ),
        Text(
            "A dog is missing near you",
            f"A {report.size} dog was last seen in {report.region_label_en}. Tap for the flyer.",
        ),
    )


def build_team_notice(report: AnyRow) -> KoreanAndEnglish:
    return (
        Text(f"{report.name} 실종 신고가 등록됐어요", "목격 제보가 오면 바로 알려 드릴게요."),
        Text(f"{report.name} was reported lost", "We'll tell you as soon as there is a sighting."),
    )


def build_expiry_reminder(report: AnyRow) -> KoreanAndEnglish:
    day = to_seoul_date(report.expires_at)
    return (
        Text(
            f"{report.name} 실종 신고가 곧 종료돼요",
            f"{day.month}월 {day.day}일에 자동으로 종료돼요. 그 뒤에도 다시 신고할 수 있어요.",
        ),
        Text(
            f"The report for {report.name} closes soon",
            f"It closes on {day:%b} {day.day}. You can file a new one afterwards.",
        ),
    )


def build_outcome(report: AnyRow) -> KoreanAndEnglish:
    if report.status is LostReportStatus.FOUND:
        return (
            Text("강아지를 찾았어요", f"{report.region_label}에서 찾던 강아지가 집에 돌아왔어요."),
            Text("The dog was found", f"The dog lost in {report.region_label_en} is back home."),
        )
    return (
        Text("실종 신고가 종료됐어요", f"{report.region_label}의 실종 신고가 종료됐어요."),
        Text("Lost-dog report closed", f"The report from {report.region_label_en} has closed."),
    )


def load_report_contents(
    build_open_texts: Callable[[AnyRow], KoreanAndEnglish],
    session: Session,
    report_ids: Collection[uuid.UUID],
) -> dict[uuid.UUID, NotificationContent]:
    """Once a report has ended, each of its notifications shows the outcome instead."""
    contents = {}
    for row in execute_for_subjects(session, SELECT_REPORTS, report_ids):
        has_ended = row.status is not LostReportStatus.OPEN
        korean, english = build_outcome(row) if has_ended else build_open_texts(row)
        contents[row.id] = NotificationContent(f"lost-reports/{row.id}", korean, english, has_ended)
    return contents


def load_sighting_contents(
    session: Session, sighting_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    return {
        sighting.id: NotificationContent(
            path=f"lost-reports/{sighting.report_id}",
            korean=Text(
                f"{sighting.name} 목격 제보가 왔어요",
                f"{sighting.region_label}에서 봤대요. 지도에서 위치를 확인해 보세요.",
            ),
            english=Text(
                f"New sighting of {sighting.name}",
                f"Seen in {sighting.region_label_en}. Check the spot on the map.",
            ),
            is_outdated=sighting.status is not LostReportStatus.OPEN,
        )
        for sighting in execute_for_subjects(session, SELECT_SIGHTINGS, sighting_ids)
    }


LOST_DOG_ALERT = NotificationDefinition(
    NotificationGroup.LOST_DOG_ALERTS, partial(load_report_contents, build_alert)
)
LOST_REPORT_FILED = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES, partial(load_report_contents, build_team_notice)
)
LOST_REPORT_EXPIRING = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES, partial(load_report_contents, build_expiry_reminder)
)
SIGHTING = NotificationDefinition(NotificationGroup.LOST_REPORT_UPDATES, load_sighting_contents)
