"""Settings of the dev server, with a default for everything that production requires."""

from pathlib import Path

from pydantic import SecretStr

from sallang.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
FONT_DIRECTORY = REPOSITORY_ROOT / "node_modules/@expo-google-fonts/noto-sans-kr"
FLYER_FONT_FILE = FONT_DIRECTORY / "700Bold/NotoSansKR_700Bold.ttf"


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/sallang_dev"
    secret_key: SecretStr = SecretStr("the-public-secret-key-of-the-dev-server")
    admin_cookie_secure: bool = False
    rate_limit_multiplier: int = 10_000
    flyer_font_file: Path | None = FLYER_FONT_FILE
    page_font_file: Path | None = FONT_DIRECTORY / "400Regular/NotoSansKR_400Regular.ttf"
    operator_name: str | None = "살랑 개발팀"
    contact_email: str | None = "help@sallang.example"
    host: str = "127.0.0.1"
    port: int = 8000
    data_dir: Path = Path("../shared/data")

    @property
    def data_directory(self) -> Path | None:
        """DATA_DIR, which is relative to the repository root, or None if it does not exist."""
        directory = (REPOSITORY_ROOT / self.data_dir).resolve()
        return directory if directory.is_dir() else None


def load_dev_settings() -> DevSettings:
    settings = DevSettings()
    if "public_url" not in settings.model_fields_set:
        settings.public_url = f"http://{settings.host}:{settings.port}"
    if settings.tile_bundle_path is None and settings.data_directory:
        settings.tile_bundle_path = next(settings.data_directory.glob("*.mbtiles"), None)
    return settings
