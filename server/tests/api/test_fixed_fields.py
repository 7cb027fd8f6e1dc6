import pytest

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("path", "field_name", "placeholder_name"),
    [
        ("/equipment/{equipment}", "locationId", "location"),
        ("/plans/{plan}", "locationId", "location"),
        ("/rate-cards/{rate_card}", "vendorId", "vendor"),
        ("/rate-cards/{rate_card}", "categoryId", "hood_category"),
    ],
)
def test_change_of_a_fixed_field_is_refused_rather_than_ignored(
    path, field_name, placeholder_name, dataset, other_dataset, clients
):
    new_value = other_dataset.get_placeholder_values("coordinator")[placeholder_name]

    response = clients["coordinator"].patch(
        path.format(**dataset.ids), {field_name: new_value}
    )

    assert list(response.json()["fields"]) == [field_name]
