from fastapi import APIRouter

from wardiya.api.dependencies import Context, Driver, Paging, Session
from wardiya.core.pagination import Page
from wardiya.metrics.history import list_past_shifts
from wardiya.metrics.ratings import list_ratings
from wardiya.metrics.schemas import DriverRatingResponse, MetricsResponse, PastShiftResponse
from wardiya.metrics.service import calculate_metrics

router = APIRouter(prefix="/me", tags=["metrics"])


@router.get("/metrics")
async def get_own_metrics(context: Context, session: Session, driver: Driver) -> MetricsResponse:
    return await calculate_metrics(session, driver.id, context.settings.agency_time_zone)


@router.get("/shifts")
async def list_own_past_shifts(
    session: Session, driver: Driver, page: Paging
) -> Page[PastShiftResponse]:
    return await list_past_shifts(session, driver.id, page)


@router.get("/ratings")
async def list_own_ratings(
    session: Session, driver: Driver, page: Paging
) -> Page[DriverRatingResponse]:
    return await list_ratings(session, driver.id, page)
