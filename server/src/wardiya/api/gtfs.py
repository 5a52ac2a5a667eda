from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request
from sqlalchemy import select
from starlette.datastructures import UploadFile

from wardiya.api.dependencies import Context, Dispatcher, Paging, Session, require_dispatcher
from wardiya.core.errors import InvalidFieldError
from wardiya.core.pagination import Page, fetch_page
from wardiya.gtfs import archive, imports
from wardiya.gtfs.models import GtfsImport
from wardiya.gtfs.schemas import GtfsImportResponse
from wardiya.workflows.routes_import import import_feed

router = APIRouter(tags=["gtfs"])

_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}


async def receive_feed(request: Request) -> AsyncIterator[UploadFile]:
    """FastAPI would store a declared file parameter before it checks the role."""
    # The form stays open until the request's background task has ended.
    async with request.form(max_files=1) as form:
        if not isinstance(file := form.get("file"), UploadFile):
            raise InvalidFieldError("file", "missing", "The multipart body has no file named file")
        yield file


@router.post(
    "/gtfs-imports",
    status_code=202,
    max_body_size=archive.MAX_ARCHIVE_BYTES,
    dependencies=[Depends(require_dispatcher)],
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}},
        }
    },
)
async def create_gtfs_import(
    context: Context,
    file: Annotated[UploadFile, Depends(receive_feed)],
    background_tasks: BackgroundTasks,
) -> GtfsImportResponse:
    """Start importing a GTFS zip archive. Poll the list of imports for its progress and result."""
    async with context.database.begin_transaction() as session:
        gtfs_import = await imports.create_import(session, (file.filename or "")[:120])
    run_import = partial(import_feed, context, file.file)
    background_tasks.add_task(imports.track_import, context.database, gtfs_import.id, run_import)
    return GtfsImportResponse.model_validate(gtfs_import)


@router.get("/gtfs-imports")
async def list_gtfs_imports(
    session: Session, _: Dispatcher, page: Paging
) -> Page[GtfsImportResponse]:
    await imports.fail_stale_imports(session)
    sort_keys = [GtfsImport.created_at, GtfsImport.id]
    rows, next_cursor = await fetch_page(
        session, select(GtfsImport), sort_keys, page, descending=True
    )
    items = [GtfsImportResponse.model_validate(row.GtfsImport) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
