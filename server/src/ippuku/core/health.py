"""Probes for a load balancer or process supervisor."""

from fastapi import APIRouter
from sqlalchemy import select

from ippuku.core.database import SessionDep

router = APIRouter(prefix="/health")


@router.get("/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(session: SessionDep) -> dict[str, str]:
    """Respond with 503 while the database is unavailable."""
    await session.execute(select(1))
    return {"status": "ok"}
