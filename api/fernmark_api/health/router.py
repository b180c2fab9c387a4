from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from fernmark_api.context import CurrentContext
from fernmark_api.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: CurrentContext) -> Health:
    """Succeed when this instance can query PostgreSQL."""
    async with context.database.begin() as transaction:
        await transaction.execute(select(1))
    return Health(status="ok")
