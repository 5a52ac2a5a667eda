"""Settings read from the environment."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from wardiya.core.rules import MAX_FARE_AMOUNT

FarePreset = Annotated[Decimal, Field(gt=0, le=MAX_FARE_AMOUNT, decimal_places=2)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    jwt_secret: SecretStr = Field(min_length=32)
    redis_url: str | None = Field(default=None, repr=False)
    agency_time_zone: ZoneInfo = ZoneInfo("Asia/Dubai")
    fare_presets: list[FarePreset] = Field(
        default=[Decimal("3.00"), Decimal("5.00"), Decimal("7.50")], min_length=1
    )
    upload_directory: Path = Path("uploads")
    routing_tiles_path: Path | None = None
    operations_email: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None
