"""Settings, each read from the environment variable of the same name in upper case."""

from pathlib import Path

from pydantic import Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and CLI commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class DataPortalSettings(BaseSettings):
    """One data.go.kr key serves every API that its account has applied for."""

    model_config = DatabaseSettings.model_config

    data_portal_service_key: SecretStr | None = None


class Settings(DatabaseSettings, DataPortalSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://.*[^/]$")
    operator_name: str | None = None
    contact_email: str | None = Field(default=None, pattern=r"^[\w.+-]+@[\w-]+(\.[\w-]+)+$")
    media_directory: Path = Path("var/media")
    tile_bundle_path: FilePath | None = None
    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_bundle_id: str = "app.sallang"
    fcm_service_account_file: FilePath | None = None
    flyer_font_file: FilePath | None = None
    page_font_file: FilePath | None = None
    admin_cookie_secure: bool = True
    rate_limit_multiplier: int = Field(default=1, ge=1)
    kma_base_url: str = "https://apis.data.go.kr/1360000/VilageFcstInfoService_2.0"
    kma_daily_call_limit: int = Field(default=10_000, ge=10)
    open_meteo_forecast_base_url: str = "https://api.open-meteo.com"
    open_meteo_air_quality_base_url: str = "https://air-quality-api.open-meteo.com"
    open_meteo_api_key: SecretStr | None = None
    open_meteo_daily_call_limit: int = Field(default=10_000, ge=10)


def describe_settings_error(error: ValidationError) -> str:
    problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    return f"Invalid environment variables. {'; '.join(problems)}."
