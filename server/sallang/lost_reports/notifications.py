"""The text of each notification about a lost report."""

from collections.abc import Callable
from datetime import datetime
from functools import partial

from sqlalchemy import select

from sallang.core.clock import to_seoul_date
from sallang.dogs.models import Dog
from sallang.lost_reports.models import LostReport, LostReportStatus, Sighting
from sallang.lost_reports.wording import KOREAN_SIZES
from sallang.moderation.visibility import is_published
from sallang.notifications.definition import (
    NotificationContent,
    NotificationDefinition,
    Subject,
)
from sallang.notifications.definition import NotificationText as Text
from sallang.notifications.models import Notification, NotificationGroup

KoreanAndEnglish = tuple[Text, Text]

SELECT_REPORT = (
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
    .where(LostReport.id == Notification.subject_id, is_published(LostReport))
)
SELECT_SIGHTING = (
    select(
        Sighting.report_id,
        Sighting.region_label,
        Sighting.region_label_en,
        LostReport.status,
        Dog.name,
    )
    .join_from(Sighting, LostReport, LostReport.id == Sighting.report_id)
    .join(Dog)
    .where(Sighting.id == Notification.subject_id, is_published(Sighting))
)


def build_alert(report: Subject) -> KoreanAndEnglish:
    """The text reaches strangers, so it holds nothing that a user typed, not even the name."""
    return (
        Text(
            "근처에서 강아지를 찾고 있어요",
            f"{report['region_label']}에서 {KOREAN_SIZES[report['size']]}을 잃어버렸어요. "
            "전단을 확인해 주세요.",
        ),
        Text(
            "A dog is missing near you",
            f"A {report['size']} dog was last seen in {report['region_label_en']}. "
            "Tap for the flyer.",
        ),
    )


def build_team_notice(report: Subject) -> KoreanAndEnglish:
    return (
        Text(f"{report['name']} 실종 신고가 등록됐어요", "목격 제보가 오면 바로 알려 드릴게요."),
        Text(
            f"{report['name']} was reported lost", "We'll tell you as soon as there is a sighting."
        ),
    )


def build_expiry_reminder(report: Subject) -> KoreanAndEnglish:
    day = to_seoul_date(datetime.fromisoformat(report["expires_at"]))
    return (
        Text(
            f"{report['name']} 실종 신고가 곧 종료돼요",
            f"{day.month}월 {day.day}일에 자동으로 종료돼요. 그 뒤에도 다시 신고할 수 있어요.",
        ),
        Text(
            f"The report for {report['name']} closes soon",
            f"It closes on {day:%b} {day.day}. You can file a new one afterwards.",
        ),
    )


def build_outcome(report: Subject) -> KoreanAndEnglish:
    if report["status"] == LostReportStatus.FOUND:
        return (
            Text(
                "강아지를 찾았어요", f"{report['region_label']}에서 찾던 강아지가 집에 돌아왔어요."
            ),
            Text("The dog was found", f"The dog lost in {report['region_label_en']} is back home."),
        )
    return (
        Text("실종 신고가 종료됐어요", f"{report['region_label']}의 실종 신고가 종료됐어요."),
        Text("Lost-dog report closed", f"The report from {report['region_label_en']} has closed."),
    )


def build_report_content(
    build_open_texts: Callable[[Subject], KoreanAndEnglish], report: Subject
) -> NotificationContent:
    """Once a report has ended, each of its notifications shows the outcome instead."""
    has_ended = report["status"] != LostReportStatus.OPEN
    korean, english = build_outcome(report) if has_ended else build_open_texts(report)
    return NotificationContent(f"lost-reports/{report['id']}", korean, english, has_ended)


def build_sighting_content(sighting: Subject) -> NotificationContent:
    return NotificationContent(
        path=f"lost-reports/{sighting['report_id']}",
        korean=Text(
            f"{sighting['name']} 목격 제보가 왔어요",
            f"{sighting['region_label']}에서 봤대요. 지도에서 위치를 확인해 보세요.",
        ),
        english=Text(
            f"New sighting of {sighting['name']}",
            f"Seen in {sighting['region_label_en']}. Check the spot on the map.",
        ),
        is_outdated=sighting["status"] != LostReportStatus.OPEN,
    )


LOST_DOG_ALERT = NotificationDefinition(
    NotificationGroup.LOST_DOG_ALERTS, SELECT_REPORT, partial(build_report_content, build_alert)
)
LOST_REPORT_FILED = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES,
    SELECT_REPORT,
    partial(build_report_content, build_team_notice),
)
LOST_REPORT_EXPIRING = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES,
    SELECT_REPORT,
    partial(build_report_content, build_expiry_reminder),
)
SIGHTING = NotificationDefinition(
    NotificationGroup.LOST_REPORT_UPDATES, SELECT_SIGHTING, build_sighting_content
)
