"""The server plus what only development needs: CORS for the preview, and FakeBilling's route."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from fernmark_api.account.schemas import Entitlement
from fernmark_api.account.service import set_entitlement
from fernmark_api.auth.dependencies import CurrentSession
from fernmark_api.config import Settings
from fernmark_api.context import CurrentContext
from fernmark_api.main import create_app
from fernmark_api.schemas import EPOCH, MILLISECOND

router = APIRouter(prefix="/dev")


@router.put("/entitlement", status_code=204)
async def replace_entitlement(
    context: CurrentContext, session: CurrentSession, body: Entitlement
) -> None:
    """Stand in for a store's server notification of a purchase or a lapse."""
    expires_at = None if body.expires_at is None else EPOCH + body.expires_at * MILLISECOND
    async with context.database.begin() as transaction:
        await set_entitlement(
            transaction, session.user_id, premium=body.premium, expires_at=expires_at
        )


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(127\.0\.0\.1|localhost)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
