"""The phrases that the flyer, the public page and the notifications share."""

from dataclasses import dataclass

from sallang.accounts.models import Language
from sallang.core.clock import SEOUL_TIME_ZONE
from sallang.lost_reports.schemas import LostReportResponse
from sallang.places.admission import DogSize

KOREAN_SIZES = {DogSize.SMALL: "소형견", DogSize.MEDIUM: "중형견", DogSize.LARGE: "대형견"}
KOREAN_WEEKDAYS = "월화수목금토일"


@dataclass(frozen=True)
class ReportSummary:
    traits: str
    last_seen_time: str
    area: str


def join_phrases(*phrases: str | None) -> str:
    return " · ".join(filter(None, phrases))


def summarize_report(report: LostReportResponse, language: Language) -> ReportSummary:
    dog, time = report.dog, report.last_seen_at.astimezone(SEOUL_TIME_ZONE)
    weight = f"{dog.weight_kg:g}kg" if dog.weight_kg else None
    if language is Language.KOREAN:
        weekday = KOREAN_WEEKDAYS[time.weekday()]
        return ReportSummary(
            traits=join_phrases(dog.breed, KOREAN_SIZES[dog.size], weight),
            last_seen_time=f"{time.year}년 {time.month}월 {time.day}일 ({weekday}) {time:%H:%M}경",
            area=join_phrases(report.region_label, report.landmark),
        )
    return ReportSummary(
        traits=join_phrases(dog.breed, f"{dog.size.capitalize()} dog", weight),
        last_seen_time=f"{time:%a, %b} {time.day}, {time.year}, around {time:%H:%M}",
        area=join_phrases(report.region_label_en, report.landmark),
    )
