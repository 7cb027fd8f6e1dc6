from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.files.tests.factories import PhotoFactory
from apps.jobs.enums import NextStep
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db

LINES = [{"kind": "parts", "description": "Compressor", "qty": 1, "unitPrice": 3520}]


@pytest.fixture
def scenario():
    return JobScenario().advance_to(NextStep.SUBMIT_QUOTE)


def post_quote(scenario, user=None, **fields):
    client = create_client(user or scenario.vendor_user)
    return client.post(f"{scenario.url}/quote", {"lines": LINES, **fields})


def list_photo_ids(job):
    return [photo["id"] for photo in job["quotes"][0]["photos"]]


def test_restaurant_reads_the_diagnosis_its_author_and_the_guarantee(scenario):
    post_quote(scenario, diagnosis="The compressor is seized.", guaranteeDays=90)

    [quote] = get_detail(scenario, scenario.approver)["quotes"]

    assert (quote["diagnosis"], quote["authorName"], quote["guaranteeDays"]) == (
        "The compressor is seized.",
        scenario.vendor_user.name,
        90,
    )


def test_evidence_is_optional(scenario):
    [quote] = post_quote(scenario).json()["quotes"]

    assert (quote["diagnosis"], quote["photos"], quote["guaranteeDays"]) == (
        "",
        [],
        None,
    )


@pytest.mark.parametrize(
    ("fields", "expected_days"), [({}, 365), ({"guaranteeDays": 0}, 0)]
)
def test_change_order_keeps_the_guarantee_unless_it_names_another(
    scenario, fields, expected_days
):
    scenario.submit_quote(guarantee_days=365).approve_quote()

    job = post_quote(scenario, **fields).json()

    assert job["quotes"][0]["guaranteeDays"] == expected_days


def test_photos_keep_their_order_and_stay_out_of_the_request(scenario):
    photo_ids = [str(PhotoFactory(owner=scenario.vendor_user).id) for _ in range(3)]

    job = post_quote(scenario, photoIds=photo_ids).json()

    assert (list_photo_ids(job), job["photos"]) == (photo_ids, [])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("diagnosis", "x" * 2001),
        ("guaranteeDays", -1),
        ("guaranteeDays", 3651),
        ("photoIds", [str(uuid4())] * 7),
    ],
    ids=["long_diagnosis", "negative_guarantee", "long_guarantee", "seven_photos"],
)
def test_evidence_past_its_limit_is_rejected(scenario, field, value):
    assert field in post_quote(scenario, **{field: value}).json()["fields"]


def test_photo_of_another_user_is_rejected(scenario):
    photo = PhotoFactory(owner=scenario.requester)

    assert (
        post_quote(scenario, photoIds=[photo.id]).json()["code"] == "upload_not_found"
    )


def test_colleague_keeps_the_photos_in_a_revised_quote(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    scenario.submit_quote(photo_ids=[photo.id])
    colleague = VendorUserFactory(vendor=scenario.vendor)

    job = post_quote(scenario, colleague, photoIds=[photo.id]).json()

    assert list_photo_ids(job) == [str(photo.id)]


def test_colleague_quotes_with_a_photo_of_the_visit(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    scenario.finish_diagnosis_visit(photo_ids=[photo.id])
    colleague = VendorUserFactory(vendor=scenario.vendor)

    job = post_quote(scenario, colleague, photoIds=[photo.id]).json()

    assert list_photo_ids(job) == [str(photo.id)]


def test_next_vendor_cannot_quote_with_a_photo_of_the_previous_one(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    scenario.submit_quote(photo_ids=[photo.id]).replace_vendor().accept_assignment()

    assert post_quote(scenario, photoIds=[photo.id]).status_code == 404


def test_retry_creates_one_quote(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    fields = {"clientId": uuid4(), "diagnosis": "Seized.", "photoIds": [photo.id]}
    post_quote(scenario, **fields)

    assert len(post_quote(scenario, **fields).json()["quotes"]) == 1


def test_retry_with_other_evidence_is_a_conflict(scenario):
    client_id = uuid4()
    post_quote(scenario, clientId=client_id, guaranteeDays=30)

    response = post_quote(scenario, clientId=client_id, guaranteeDays=90)

    assert response.json()["code"] == "client_id_conflict"
