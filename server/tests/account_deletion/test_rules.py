"""Fails when a column that refers to a user has no deletion rule here, or no row in the fixture."""

import re

import pytest
from sqlalchemy import Column, ForeignKey, MetaData, Table, Uuid, exists, select

from sallang.metadata import load_metadata

DELETED_WITH_USER = {
    "blocks.blocked_user_id",
    "blocks.blocker_id",
    "care_members.user_id",
    "credentials.user_id",
    "invites.created_by",
    "live_statuses.credential_id",
    "lost_report_quotas.user_id",
    "lost_reports.author_id",
    "muted_notification_groups.user_id",
    "notifications.recipient_id",
    "owner_claims.user_id",
    "place_confirmations.user_id",
    "push_registrations.credential_id",
    "referrals.referrer_id",
    "referrals.user_id",
    "saved_places.user_id",
    "sightings.author_id",
    "visits.user_id",
    "walk_pins.user_id",
    "widget_refreshes.credential_id",
}
KEPT_WITHOUT_USER = {
    "audit_entries.user_id",
    "comments.author_id",
    "dogs.created_by",
    "doses.given_by",
    "error_reports.reporter_id",
    "flags.reporter_id",
    "invites.used_by",
    "log_entries.author_id",
    "media.uploader_id",
    "medicine_prices.author_id",
    "one_liners.author_id",
    "places.created_by",
    "places.verified_owner_id",
    "posts.author_id",
    "reviews.author_id",
    "scores.user_id",
}
# These identify rows of several tables, so they cannot have a foreign key.
POLYMORPHIC_COLUMNS = {"audit_entries.target_id", "flags.content_id", "notifications.subject_id"}
EXPECTED_RULES = dict.fromkeys(DELETED_WITH_USER, "CASCADE") | dict.fromkeys(
    KEPT_WITHOUT_USER, "SET NULL"
)


def find_deletion_rules(metadata):
    """Map each column that may refer to a user to its ON DELETE action, or to None."""
    rules = {}
    for table in metadata.tables.values():
        for column in table.columns:
            for foreign_key in column.foreign_keys:
                if re.match(r"(users|credentials)\.", foreign_key.target_fullname):
                    rules[str(column)] = foreign_key.ondelete
            is_unconstrained_id = isinstance(column.type, Uuid) and not column.foreign_keys
            if is_unconstrained_id and column.name != "id":
                rules[str(column)] = None
    return {name: rule for name, rule in rules.items() if name not in POLYMORPHIC_COLUMNS}


def test_every_reference_to_a_user_has_its_deletion_rule():
    assert find_deletion_rules(load_metadata()) == EXPECTED_RULES


@pytest.mark.parametrize("constraints", [[ForeignKey("users.id")], []])
def test_new_table_without_a_rule_is_detected(constraints):
    metadata = MetaData()
    Table("badges", metadata, Column("holder_id", Uuid, *constraints))

    assert find_deletion_rules(metadata) == {"badges.holder_id": None}


@pytest.mark.usefixtures("account")
def test_fixture_has_a_row_for_every_reference(session, client):
    own_ids = [client.user.id, client.credential.id]
    tables = load_metadata().tables

    def has_row(qualified_name):
        table_name, column_name = qualified_name.split(".")
        return session.scalar(
            select(exists().where(tables[table_name].c[column_name].in_(own_ids)))
        )

    assert [name for name in EXPECTED_RULES if not has_row(name)] == []
