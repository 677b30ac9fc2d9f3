"""The text of each notification about a lost report."""

import uuid
from collections.abc import Callable, Collection
from functools import partial
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.dogs.models import Dog
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.wording import KOREAN_SIZES
from sallang.moderation.visibility import is_published
from sallang.notifications.definition import NotificationContent, NotificationDefinition
from sallang.notifications.definition import NotificationText as Text
from sallang.notifications.models import NotificationGroup

ReportRow = Row[*tuple[Any, ...]]
KoreanAndEnglish = tuple[Text, Text]


def write_alert(report: ReportRow) -> KoreanAndEnglish:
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


def write_team_notice(report: ReportRow) -> KoreanAndEnglish:
    return (
        Text(f"{report.name} 실종 신고가 등록됐어요", "목격 제보가 오면 바로 알려 드릴게요."),
        Text(f"{report.name} was reported lost", "We'll tell you as soon as there is a sighting."),
    )


def write_expiry_reminder(report: ReportRow) -> KoreanAndEnglish:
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


def write_outcome(report: ReportRow) -> KoreanAndEnglish:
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
    write_open_texts: Callable[[ReportRow], KoreanAndEnglish],
    session: Session,
    report_ids: Collection[uuid.UUID],
) -> dict[uuid.UUID, NotificationContent]:
    """Once a report has ended, each of its notifications shows the outcome instead."""
    rows = session.execute(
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
        .where(LostReport.id.in_(report_ids), is_published(LostReport))
    )
    contents = {}
    for row in rows:
        has_ended = row.status is not LostReportStatus.OPEN
        korean, english = write_outcome(row) if has_ended else write_open_texts(row)
        contents[row.id] = NotificationContent(f"lost-reports/{row.id}", korean, english, has_ended)
    return contents


def load_sighting_contents(
    session: Session, sighting_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, NotificationContent]:
    rows = session.execute(
        select(Sighting, LostReport.status, Dog.name)
        .join(LostReport, LostReport.id == Sighting.report_id)
        .join(Dog)
        .where(Sighting.id.in_(sighting_ids), is_published(Sighting))
    )
    return {
        sighting.id: NotificationContent(
            path=f"lost-reports/{sighting.report_id}",
            korean=Text(
                f"{name} 목격 제보가 왔어요",
                f"{sighting.region_label}에서 봤대요. 지도에서 위치를 확인해 보세요.",
            ),
            english=Text(
                f"New sighting of {name}",
                f"Seen in {sighting.region_label_en}. Check the spot on the map.",
            ),
            is_outdated=status is not LostReportStatus.OPEN,
        )
        for sighting, status, name in rows
    }


LOST_DOG_ALERT = NotificationDefinition(
    NotificationGroup.LOST_DOG_ALERTS, partial(load_report_contents, write_alert)
)
LOST_REPORT_FILED = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES, partial(load_report_contents, write_team_notice)
)
LOST_REPORT_EXPIRING = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES, partial(load_report_contents, write_expiry_reminder)
)
SIGHTING = NotificationDefinition(NotificationGroup.LOST_REPORT_UPDATES, load_sighting_contents)
