import uuid

import pytest

from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def equipment(location):
    return EquipmentFactory(location=location)


def post_fix(client, equipment, **fields):
    body = {"selfCheck": "power", **fields}
    return client.post(f"/equipment/{equipment.id}/self-check-fixes", body)


def list_fixes(client, equipment):
    return client.get(f"/equipment/{equipment.id}/history").json()["selfCheckFixes"]


def test_fix_is_listed_in_the_equipment_history(requester_client, equipment):
    response = post_fix(requester_client, equipment, description="Not cold enough.")

    assert response.status_code == 201
    assert response.json()["description"] == "Not cold enough."
    assert list_fixes(requester_client, equipment) == [response.json()]


def test_repeated_client_id_records_one_fix(requester_client, equipment):
    client_id = uuid.uuid4()
    post_fix(requester_client, equipment, clientId=client_id)

    response = post_fix(requester_client, equipment, clientId=client_id)

    assert response.status_code == 200
    assert len(list_fixes(requester_client, equipment)) == 1


def test_repeated_client_id_with_another_check_is_a_conflict(
    requester_client, equipment
):
    client_id = uuid.uuid4()
    post_fix(requester_client, equipment, clientId=client_id)

    response = post_fix(
        requester_client, equipment, clientId=client_id, selfCheck="defrost"
    )

    assert response.json()["code"] == "client_id_conflict"


def test_unknown_check_is_rejected(requester_client, equipment):
    response = post_fix(requester_client, equipment, selfCheck="kickIt")

    assert "selfCheck" in response.json()["fields"]


def test_equipment_of_another_organisation_is_not_found(requester_client):
    assert post_fix(requester_client, EquipmentFactory()).status_code == 404


def test_equipment_with_a_fix_is_archived_instead_of_deleted(
    approver_client, equipment
):
    post_fix(approver_client, equipment)

    approver_client.delete(f"/equipment/{equipment.id}")

    assert approver_client.get(f"/equipment/{equipment.id}").json()["isArchived"]
