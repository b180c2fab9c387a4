"""Production entry: `uvicorn --factory fernmark_api.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from fernmark_api.account.router import router as account_router
from fernmark_api.auth.router import router as auth_router
from fernmark_api.backup.router import router as backup_router
from fernmark_api.config import Settings
from fernmark_api.context import Context, open_context
from fernmark_api.errors import ErrorCode, describe_errors, register_error_handlers
from fernmark_api.events.router import router as events_router
from fernmark_api.health.router import router as health_router
from fernmark_api.jobs import schedule_jobs
from fernmark_api.middleware import NoStoreMiddleware


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_router() -> APIRouter:
    router = APIRouter(
        responses=describe_errors(ErrorCode.INTERNAL_ERROR, ErrorCode.DATABASE_UNAVAILABLE),
        generate_unique_id_function=get_operation_id,
    )
    for domain_router in (health_router, auth_router, account_router, backup_router, events_router):
        router.include_router(domain_router)
    return router


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the server. Without `settings`, read them from the environment."""
    app_settings = settings or Settings()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Context]]:
        async with open_context(app_settings) as context, context.event_broker.run_listener():
            with schedule_jobs(context):
                yield {"context": context}

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.include_router(create_router())
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    return app
