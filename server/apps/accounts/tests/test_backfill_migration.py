"""Migration 0005, on the kinds of rows that the 1.0.0 dump lacks."""

from importlib import import_module

import pytest
from django.apps import apps

from apps.accounts.models import Invite
from apps.accounts.tests.calls import create_invite
from apps.accounts.tests.factories import ApproverFactory, RequesterFactory

pytestmark = pytest.mark.django_db


def run_backfill():
    migration = import_module("apps.accounts.migrations.0005_backfill_accounts")
    migration.backfill_accounts(apps, None)


@pytest.mark.parametrize(
    ("sender_factory", "expected_count"), [(RequesterFactory, 0), (ApproverFactory, 1)]
)
def test_invite_is_deleted_if_its_sender_is_a_requester(sender_factory, expected_count):
    approver = ApproverFactory()
    create_invite(approver)
    Invite.objects.update(sent_by=sender_factory(organisation=approver.organisation))

    run_backfill()

    assert Invite.objects.count() == expected_count


def test_organisation_without_an_active_member_is_closed():
    organisation = ApproverFactory(is_active=False).organisation

    run_backfill()

    organisation.refresh_from_db()
    assert organisation.is_closed
    assert organisation.is_card_removal_pending


def test_organisation_with_an_active_and_a_removed_member_stays_open():
    organisation = ApproverFactory().organisation
    RequesterFactory(organisation=organisation, is_active=False)

    run_backfill()

    organisation.refresh_from_db()
    assert not organisation.is_closed
    assert not organisation.is_card_removal_pending
