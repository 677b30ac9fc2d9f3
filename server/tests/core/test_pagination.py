import pytest
from sqlalchemy import select

from sallang.accounts.models import User
from sallang.core.pagination import PageRequest, create_page, decode_cursor, paginate_statement
from tests.factories.accounts import create_user


def read_all_pages(session, is_oldest_first):
    user_ids, page_request = [], PageRequest(limit=2)
    while True:
        statement = paginate_statement(
            select(User), page_request, User.created_at, User.id, is_oldest_first=is_oldest_first
        )
        users = session.scalars(statement).all()
        page = create_page(users, page_request, lambda user: (user.created_at, user.id))
        user_ids += [user.id for user in page.items]
        if page.next_cursor is None:
            return user_ids
        page_request = PageRequest(2, decode_cursor(page.next_cursor))


@pytest.mark.parametrize("is_oldest_first", [True, False])
def test_pages_hold_each_row_once_when_timestamps_tie(session, is_oldest_first):
    user_ids = [create_user(session).id for _ in range(5)]

    expected_ids = sorted(user_ids, reverse=not is_oldest_first)
    assert read_all_pages(session, is_oldest_first) == expected_ids
