"""The pages of a signed-in moderator."""

import uuid
from functools import partial
from typing import Annotated, TypeVar

from fastapi import APIRouter, Depends, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from sallang.accounts.models import User
from sallang.admin import lookups
from sallang.admin.audit import list_audit_entries
from sallang.admin.authentication import authenticate_moderator
from sallang.admin.content_items import (
    SELECT_HIDDEN_CONTENT,
    load_content_item,
    select_named_content,
)
from sallang.admin.models import AuditEntry
from sallang.admin.queues import QUEUE_STATEMENTS, Queue, read_item_page
from sallang.admin.rendering import View
from sallang.context import Context
from sallang.core.database import DatabaseSession
from sallang.core.errors import NotFoundError
from sallang.core.models import Entity
from sallang.core.pagination import PageRequest, Pagination, create_page, paginate_statement
from sallang.core.text import limit_text
from sallang.imports.models import ImportRun
from sallang.media.responses import create_file_response
from sallang.owners.models import ClaimStatus, OwnerClaim
from sallang.places.models import Place

RECENT_ENTRY_COUNT = 8

EntityT = TypeVar("EntityT", bound=Entity)
SearchQuery = Annotated[str, limit_text(0, 100)]

router = APIRouter(dependencies=[Depends(authenticate_moderator)])


def get_entity(session: Session, model: type[EntityT], entity_id: uuid.UUID) -> EntityT:
    entity = session.get(model, entity_id)
    if entity is None:
        raise NotFoundError("not_found", f"No {model.__name__} has the id {entity_id}.")
    return entity


@router.get("/")
def show_overview(view: View) -> Response:
    entries = list_audit_entries(view.session, PageRequest(RECENT_ENTRY_COUNT))
    last_run = view.session.scalar(select(ImportRun).order_by(ImportRun.created_at.desc()).limit(1))
    return view.render_page("overview", entries=entries.items, last_run=last_run)


@router.get("/queues/{queue}")
def show_queue(queue: Queue, view: View, page_request: Pagination) -> Response:
    return view.render_page(
        f"queues/{queue}",
        queue=queue,
        page=read_item_page(view.session, QUEUE_STATEMENTS[queue], page_request),
        list_similar_places=partial(lookups.list_similar_places, view.session),
        list_suspect_reports=partial(lookups.list_suspect_reports, view.session),
        load_content_item=partial(load_content_item, view.session),
        measure_distance=partial(lookups.measure_distance, view.session),
        is_overruled_by_owner=lookups.is_overruled_by_owner,
    )


@router.get("/hidden-content")
def show_hidden_content(view: View, page_request: Pagination) -> Response:
    page = read_item_page(view.session, SELECT_HIDDEN_CONTENT, page_request, is_oldest_first=False)
    return view.render_page(
        "hidden-content", page=page, load_content_item=partial(load_content_item, view.session)
    )


@router.get("/claims/{claim_id}/document")
def get_claim_document(claim_id: uuid.UUID, session: DatabaseSession, context: Context) -> Response:
    document_url = get_entity(session, OwnerClaim, claim_id).document_url
    if document_url is None:
        raise NotFoundError("not_found", f"The claim {claim_id} has been decided.")
    return create_file_response(context.settings.media_directory, document_url)


@router.get("/places")
def show_place_search(view: View, query: SearchQuery = "") -> Response:
    places = lookups.search_places(view.session, query)
    return view.render_page("places", query=query, places=places)


@router.get("/places/{place_id}")
def show_place(place_id: uuid.UUID, view: View, query: SearchQuery = "") -> Response:
    session = view.session
    place = get_entity(session, Place, place_id)
    ownership = select(OwnerClaim, User).join(User)
    ownership = ownership.where(
        OwnerClaim.place_id == place_id, OwnerClaim.status == ClaimStatus.APPROVED
    )
    if query:
        candidates = lookups.search_places(session, query)
    else:
        candidates = lookups.list_nearby_places(session, place)
    return view.render_page(
        "place",
        place=place,
        ownership=session.execute(ownership).first(),
        query=query,
        candidates=[candidate for candidate in candidates if candidate is not place],
        entries=list_audit_entries(session, PageRequest(), AuditEntry.place_id == place_id).items,
    )


@router.get("/places/{duplicate_id}/merge/{survivor_id}")
def show_merge(duplicate_id: uuid.UUID, survivor_id: uuid.UUID, view: View) -> Response:
    duplicate = get_entity(view.session, Place, duplicate_id)
    survivor = get_entity(view.session, Place, survivor_id)
    distance = lookups.measure_distance(view.session, duplicate, survivor)
    return view.render_page(
        "merge",
        duplicate=duplicate,
        survivor=survivor,
        distance=distance,
        is_nearby=distance <= lookups.NEARBY_RADIUS_METERS,
    )


@router.get("/users")
def show_user_search(view: View, query: SearchQuery = "") -> Response:
    return view.render_page("users", query=query, users=lookups.search_users(view.session, query))


@router.get("/users/{user_id}")
def show_user(user_id: uuid.UUID, view: View, page_request: Pagination) -> Response:
    session = view.session
    claims = select(OwnerClaim, Place).join(Place).where(OwnerClaim.user_id == user_id)
    return view.render_page(
        "user",
        user=get_entity(session, User, user_id),
        page=read_item_page(
            session, select_named_content(user_id), page_request, is_oldest_first=False
        ),
        load_content_item=partial(load_content_item, session),
        claims=session.execute(claims.order_by(OwnerClaim.created_at)).all(),
        entries=list_audit_entries(session, PageRequest(), AuditEntry.user_id == user_id).items,
    )


@router.get("/imports")
def show_import_runs(view: View, page_request: Pagination) -> Response:
    statement = paginate_statement(
        select(ImportRun), page_request, ImportRun.created_at, ImportRun.id
    )
    runs = view.session.scalars(statement).all()
    page = create_page(runs, page_request, lambda run: (run.created_at, run.id))
    return view.render_page("imports", page=page)


@router.get("/audit-log")
def show_audit_log(view: View, page_request: Pagination) -> Response:
    return view.render_page("audit-log", page=list_audit_entries(view.session, page_request))
