import pytest

from apps.accounts.tests.factories import ApproverFactory
from apps.file_access.selectors import can_see_upload
from apps.files.tests.factories import PhotoFactory
from apps.jobs.enums import NextStep
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().advance_to(NextStep.SUBMIT_QUOTE)


@pytest.fixture
def photo(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    scenario.submit_quote(photo_ids=[photo.id])
    return photo


@pytest.mark.parametrize("user_name", ["requester", "vendor_user", "coordinator"])
def test_party_of_the_job_sees_a_quote_photo(scenario, photo, user_name):
    assert can_see_upload(user=getattr(scenario, user_name), upload=photo)


def test_another_organisation_does_not_see_a_quote_photo(photo):
    assert not can_see_upload(user=ApproverFactory(), upload=photo)


def test_next_vendor_does_not_see_a_quote_photo(scenario, photo):
    assert not can_see_upload(user=scenario.replace_vendor().vendor_user, upload=photo)
