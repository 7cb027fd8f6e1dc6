import pytest

pytestmark = pytest.mark.django_db

LAUNCH_PATHS = ["/categories", "/locations", "/equipment", "/equipment/warnings"]


def revalidate_response(client, path, response, headers=None):
    return client.get(
        path, headers={"If-None-Match": response["ETag"], **(headers or {})}
    )


@pytest.mark.parametrize("path", LAUNCH_PATHS)
@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_list_has_no_body(path, encoding, clients):
    headers = {"Accept-Encoding": encoding}
    first_response = clients["approver"].get(path, headers=headers)

    response = revalidate_response(clients["approver"], path, first_response, headers)

    assert (response.status_code, response.content) == (304, b"")


def test_not_modified_response_is_not_stored_by_caches(clients):
    first_response = clients["approver"].get("/locations")

    response = revalidate_response(clients["approver"], "/locations", first_response)

    assert response["Cache-Control"] == "no-store"


def test_changed_list_is_sent_again(dataset, clients):
    client = clients["approver"]
    first_response = client.get("/equipment")
    client.patch(f"/equipment/{dataset.ids['equipment']}", {"label": "Renamed unit"})

    response = revalidate_response(client, "/equipment", first_response)

    assert "Renamed unit" in response.text


def test_list_is_sent_again_in_another_language(clients):
    first_response = clients["approver"].get("/categories")

    response = revalidate_response(
        clients["approver"], "/categories", first_response, {"Accept-Language": "es"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("caller", "expected_status"), [("other_approver", 200), ("removed_member", 401)]
)
def test_etag_does_not_match_for_a_caller_without_the_same_access(
    caller, expected_status, clients
):
    first_response = clients["approver"].get("/locations")

    response = revalidate_response(clients[caller], "/locations", first_response)

    assert response.status_code == expected_status
