"""The providers' daily quotas, counted in PostgreSQL so that they hold across processes."""

from datetime import UTC, date, datetime

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sallang.core.clock import to_seoul_date
from sallang.core.settings import Settings
from sallang.weather.models import Provider, ProviderUsage


def get_daily_call_limit(settings: Settings, provider: Provider) -> int:
    if provider is Provider.KMA:
        return settings.kma_daily_call_limit
    return settings.open_meteo_daily_call_limit


def get_quota_day(provider: Provider, current_time: datetime) -> date:
    """Open-Meteo resets its quota at midnight UTC, which is 09:00 in Seoul."""
    if provider is Provider.KMA:
        return to_seoul_date(current_time)
    return current_time.astimezone(UTC).date()


def reserve_call(
    session: Session, provider: Provider, call_limit: int, current_time: datetime
) -> bool:
    """Count one fetch, unless it would take the day's total above `call_limit`."""
    day = get_quota_day(provider, current_time)
    new_call_count = ProviderUsage.call_count + 1
    statement = (
        insert(ProviderUsage)
        .values(provider=provider, day=day, call_count=1)
        .on_conflict_do_update(
            index_elements=[ProviderUsage.provider, ProviderUsage.day],
            set_={"call_count": new_call_count},
            where=new_call_count <= call_limit,
        )
        .returning(ProviderUsage.call_count)
    )
    return session.scalar(statement) is not None


def exhaust_quota(
    session: Session, settings: Settings, provider: Provider, current_time: datetime
) -> None:
    """Stop calls for the rest of the day, after the provider has reported its quota as used."""
    session.execute(
        update(ProviderUsage)
        .where(
            ProviderUsage.provider == provider,
            ProviderUsage.day == get_quota_day(provider, current_time),
        )
        .values(call_count=get_daily_call_limit(settings, provider))
    )
