"""Settings read from the environment."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

from wardiya.core.rules import MAX_FARE_AMOUNT

FarePreset = Annotated[Decimal, Field(gt=0, le=MAX_FARE_AMOUNT, decimal_places=2)]

# Pairs of a setting and a setting that it requires.
_REQUIRED_SETTINGS = (
    ("smtp_host", "smtp_from"),
    ("smtp_from", "smtp_host"),
    ("smtp_username", "smtp_host"),
    ("smtp_username", "smtp_password"),
    ("smtp_password", "smtp_username"),
)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    jwt_secret: SecretStr = Field(min_length=32)
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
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

    @model_validator(mode="after")
    def check_smtp_settings(self) -> Self:
        for name, required_name in _REQUIRED_SETTINGS:
            if getattr(self, name) and not getattr(self, required_name):
                message = f"{name.upper()} requires {required_name.upper()}"
                raise PydanticCustomError("missing", "{message}", {"message": message})
        return self
