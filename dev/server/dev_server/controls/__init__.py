"""Endpoints under /dev for the preview's control panel and the end-to-end tests."""

from fastapi import APIRouter

from dev_server.controls import database, dues, platform

router = APIRouter(prefix="/dev")
for module in (database, dues, platform):
    router.include_router(module.router)
