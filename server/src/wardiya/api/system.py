import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wardiya.api.dependencies import Context, Session
from wardiya.core import rules
from wardiya.core.database import report_transient_error
from wardiya.core.schemas import ApiModel, Money
from wardiya.shifts.queries import CURRENT_SHIFT_HORIZON_HOURS

router = APIRouter(tags=["system"])

HEALTH_TIMEOUT_SEC = 5


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


class ConfigResponse(ApiModel):
    agency_time_zone: str
    fare_presets: list[Money]
    currency: str = rules.CURRENCY
    max_fare_amount: Money = rules.MAX_FARE_AMOUNT
    max_account_ref_length: int = rules.MAX_ACCOUNT_REF_LENGTH
    overdue_after_hours: int = rules.OVERDUE_AFTER_HOURS
    start_window_minutes: int = rules.START_WINDOW_MINUTES
    current_shift_horizon_hours: int = CURRENT_SHIFT_HORIZON_HOURS
    on_time_early_sec: int = rules.ON_TIME_EARLY_SEC
    on_time_late_sec: int = rules.ON_TIME_LATE_SEC
    arrival_radius_m: int = rules.ARRIVAL_RADIUS_M
    max_fix_accuracy_m: int = rules.MAX_FIX_ACCURACY_M
    gps_timeout_sec: int = rules.GPS_TIMEOUT_SEC
    location_update_interval_sec: int = rules.LOCATION_UPDATE_INTERVAL_SEC
    moving_speed_kmh: int = rules.MOVING_SPEED_KMH
    max_text_length: int = rules.MAX_TEXT_LENGTH
    min_password_length: int = rules.MIN_PASSWORD_LENGTH


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    """Answer 503 while the database is unreachable."""
    try:
        async with asyncio.timeout(HEALTH_TIMEOUT_SEC):
            await session.execute(select(1))
    except TimeoutError as error:
        raise report_transient_error(error) from None
    return HealthResponse()


@router.get("/config")
async def get_config(context: Context) -> ConfigResponse:
    return ConfigResponse(
        agency_time_zone=context.settings.agency_time_zone.key,
        fare_presets=context.settings.fare_presets,
    )
