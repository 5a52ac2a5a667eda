from fastapi import APIRouter, Response

from wardiya.api.dependencies import AnyUser, Context
from wardiya.staff_cards.schemas import StaffTokenResponse
from wardiya.staff_cards.service import issue_staff_token

router = APIRouter(tags=["staff-cards"])


@router.get("/me/staff-token")
async def get_staff_token(
    context: Context, principal: AnyUser, response: Response
) -> StaffTokenResponse:
    response.headers["Cache-Control"] = "no-store"
    return issue_staff_token(context.settings, principal.id)
