"""Calls of the wider platform, authenticated by an API key."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.security import APIKeyHeader

from wardiya.api.dependencies import Context, Session
from wardiya.api_keys.service import authenticate_api_key
from wardiya.metrics.ratings import record_passenger_rating
from wardiya.metrics.schemas import RatingCreate, RatingResponse
from wardiya.staff_cards.schemas import CardHolderResponse, StaffTokenVerification
from wardiya.staff_cards.service import find_card_holder
from wardiya.workflows.vehicle_feed import build_vehicle_feed

router = APIRouter(tags=["platform"])


class ProtobufResponse(Response):
    media_type = "application/x-protobuf"


_KeyHeader = Annotated[str | None, Depends(APIKeyHeader(name="X-API-Key", auto_error=False))]


async def require_api_key(session: Session, key: _KeyHeader) -> UUID:
    return await authenticate_api_key(session, key or "")


ApiKeyId = Annotated[UUID, Depends(require_api_key)]


@router.post("/ratings", status_code=201)
async def create_passenger_rating(
    session: Session, api_key_id: ApiKeyId, body: RatingCreate
) -> RatingResponse:
    return RatingResponse.model_validate(await record_passenger_rating(session, api_key_id, body))


@router.post("/staff-tokens/verify")
async def verify_staff_token(
    context: Context, session: Session, _: ApiKeyId, body: StaffTokenVerification
) -> CardHolderResponse:
    holder = await find_card_holder(session, context.settings, body.token)
    return CardHolderResponse.model_validate(holder)


@router.get("/gtfs-realtime/vehicle-positions", response_class=ProtobufResponse)
async def get_vehicle_positions(context: Context, session: Session, _: ApiKeyId) -> Response:
    """A GTFS-Realtime FeedMessage with one VehiclePosition for each running trip."""
    return ProtobufResponse(await build_vehicle_feed(session, context.settings.agency_time_zone))
