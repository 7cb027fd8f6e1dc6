import uuid

import pytest

from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def unit(location):
    return EquipmentFactory(location=location)


def post_fix(client, unit, **fields):
    body = {"selfCheck": "power", **fields}
    return client.post(f"/equipment/{unit.id}/self-check-fixes", body)


def list_fixes(client, unit):
    return client.get(f"/equipment/{unit.id}/history").json()["selfCheckFixes"]


def test_fix_is_kept_in_the_units_history(requester_client, unit):
    response = post_fix(requester_client, unit, description="Not cold enough.")

    assert response.status_code == 201
    assert response.json()["description"] == "Not cold enough."
    assert list_fixes(requester_client, unit) == [response.json()]


def test_repeated_client_id_records_one_fix(requester_client, unit):
    client_id = uuid.uuid4()
    post_fix(requester_client, unit, clientId=client_id)

    response = post_fix(requester_client, unit, clientId=client_id)

    assert response.status_code == 200
    assert len(list_fixes(requester_client, unit)) == 1


def test_repeated_client_id_with_another_check_is_a_conflict(requester_client, unit):
    client_id = uuid.uuid4()
    post_fix(requester_client, unit, clientId=client_id)

    response = post_fix(requester_client, unit, clientId=client_id, selfCheck="defrost")

    assert response.json()["code"] == "client_id_conflict"


def test_unknown_check_is_refused(requester_client, unit):
    response = post_fix(requester_client, unit, selfCheck="kickIt")

    assert "selfCheck" in response.json()["fields"]


def test_unit_of_another_organisation_is_not_found(requester_client):
    assert post_fix(requester_client, EquipmentFactory()).status_code == 404


def test_unit_with_a_fix_is_archived_instead_of_deleted(approver_client, unit):
    post_fix(approver_client, unit)

    approver_client.delete(f"/equipment/{unit.id}")

    assert approver_client.get(f"/equipment/{unit.id}").json()["isArchived"]
