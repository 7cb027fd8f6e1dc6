from decimal import Decimal
from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory, VendorUserFactory
from apps.catalog.models import CategoryGroup, ServiceCategory
from apps.catalog.tests.factories import CategoryFactory
from apps.common.tests.concurrency import run_concurrently
from apps.imports.tests.spreadsheets import create_csv, create_xlsx
from apps.imports.tests.vendor_calls import HEADER, build_line, import_lines, post_file
from apps.vendors.models import RateCard, Vendor
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(CoordinatorFactory())


def get_hourly_rates():
    return dict(RateCard.objects.values_list("category__names__en", "hourly_rate"))


def test_rows_of_one_vendor_are_merged(client):
    report = import_lines(
        client,
        build_line("Peña & Sons", "Sink repair", "7030", "95,50"),
        build_line("PENA AND SONS", "blocked drain", "10013", "$120"),
    )

    assert report["createdCount"] == 1
    assert Vendor.objects.get().service_area_postcodes == ["07030", "10013"]
    assert get_hourly_rates() == {"Sink repair": Decimal("95.5"), "Blocked drain": 120}


@pytest.mark.parametrize(
    ("released_name", "expected_name"),
    [
        ("Ice machine descale and sanitise", "Ice machine descale and sanitize"),
        ("Water, fire and mould clean-up", "Water, fire and mold cleanup"),
    ],
)
def test_file_with_british_spelling_is_imported(client, released_name, expected_name):
    header = HEADER.replace("ZIP codes", "Postcodes")

    post_file(client, create_csv(header, build_line(categories=released_name)))

    assert get_hourly_rates() == {expected_name: 110}


def test_names_that_differ_only_in_vowel_signs_are_two_vendors(client):
    report = import_lines(client, build_line("रामा"), build_line("रीमा"))

    assert report["createdCount"] == 2


def test_imported_vendor_is_searchable_with_its_category(client):
    import_lines(client, build_line("Peña"))

    [vendor] = client.get("/vendors", {"search": "pena"}).json()["results"]

    assert vendor["categoryIds"] == [str(RateCard.objects.get().category_id)]


def test_dry_run_previews_without_saving(client):
    report = import_lines(client, build_line(postcodes="7030"), dryRun=True)

    assert report["preview"][0]["details"] == [
        "07030",
        "Sink repair: $110.00/h, $165.00/h after hours, $75.00 trip",
    ]
    assert not Vendor.objects.exists()


def test_one_invalid_row_prevents_the_whole_import(client):
    report = import_lines(client, build_line(), build_line("Hotline", rate="ask"))

    assert report["errors"] == [
        {
            "rowNumber": 3,
            "message": "Hourly rate: “ask” is not an amount, such as 95.50.",
        }
    ]
    assert not Vendor.objects.exists()


def test_second_import_updates_instead_of_duplicating(client):
    import_lines(client, build_line(rate="110"))

    report = import_lines(client, build_line(rate="115"))

    assert (report["createdCount"], report["updatedCount"]) == (0, 1)
    assert Vendor.objects.get().rate_cards.get().hourly_rate == 115


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_each_vendor_once():
    category_name = CategoryFactory().names["en"]
    lines = [build_line(f"Vendor {index}", category_name) for index in range(200)]
    clients = [create_client(user) for user in CoordinatorFactory.create_batch(2)]

    run_concurrently(*(partial(import_lines, client, *lines) for client in clients))

    assert Vendor.objects.count() == 200


def test_import_keeps_values_that_the_file_omits(client):
    RateCardFactory(vendor__name="Coldline", vendor__dispatch_email="a@example.com")

    import_lines(client, build_line(postcodes="07030"))

    vendor = Vendor.objects.get()
    assert vendor.dispatch_email == "a@example.com"
    assert vendor.service_area_postcodes == ["07030", "10013"]
    assert vendor.rate_cards.count() == 2


@pytest.mark.parametrize("group_name", ["all plumbing", "Plumbing", "plomería"])
def test_group_name_sets_rates_for_each_of_its_categories(client, group_name):
    import_lines(client, build_line(categories=group_name))

    group = ServiceCategory.objects.filter(group=CategoryGroup.PLUMBING)
    assert set(Vendor.objects.get().categories.all()) == set(group)


@pytest.mark.parametrize("step", [1, -1])
def test_category_row_takes_precedence_over_its_group_row(client, step):
    lines = [
        build_line(categories="All plumbing", rate="100"),
        build_line(categories="Blocked drain", rate="150"),
    ]

    import_lines(client, *lines[::step])

    assert get_hourly_rates()["Blocked drain"] == 150


def test_category_list_may_contain_a_name_with_a_comma(client):
    import_lines(
        client, build_line(categories="Painting, Fence, deck and railing repair")
    )

    assert set(get_hourly_rates()) == {"Painting", "Fence, deck and railing repair"}


def test_category_is_found_by_its_spanish_name(client):
    import_lines(client, build_line(categories="reparacion de cuarto frio"))

    assert set(get_hourly_rates()) == {"Walk-in cooler repair"}


def test_country_decides_the_default_currency(client):
    import_lines(client, build_line(postcodes="M5V"), country="CA")

    assert RateCard.objects.get().currency == "CAD"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"categories": "Plumming"}, "Did you mean “All Plumbing”?"),
        ({"rate": "120"}, "Row 2 gives this vendor other rates for “Sink repair”."),
        ({"email": "b@example.com"}, "differs from an earlier row"),
        ({"email": "ask"}, "Dispatch e-mail: “ask”."),
        ({"name": "TBD"}, "Fill in “Vendor”."),
        ({"name": "#REF!"}, "is a spreadsheet error"),
        ({"name": ""}, "Fill in “Vendor”."),
        ({"name": "Hotline", "postcodes": ""}, "Fill in “ZIP codes”."),
    ],
)
def test_row_error_names_its_cause(client, fields, expected_message):
    report = import_lines(
        client, build_line(email="a@example.com"), build_line(**fields)
    )

    assert expected_message in report["errors"][0]["message"]


def test_every_error_of_a_row_is_reported(client):
    line = build_line("", postcodes="100, Brooklyn", rate="ask")

    [error] = import_lines(client, line)["errors"]

    assert error["message"].splitlines() == [
        "Fill in “Vendor”.",
        "ZIP codes: “100” is not a 5-digit postal code.",
        "ZIP codes: “Brooklyn” is not a 5-digit postal code.",
        "Hourly rate: “ask” is not an amount, such as 95.50.",
    ]


def test_preview_shows_each_replaced_rate_and_contact_value(client):
    import_lines(
        client,
        build_line(categories="Sink repair, Fryers", email="old@example.com"),
        build_line(categories="Blocked drain", rate="150"),
    )
    categories = "Sink repair, Fryers, Blocked drain"
    line = build_line(categories=categories, rate="95", email="new@example.com")

    [item] = import_lines(client, line, dryRun=True)["preview"]

    assert [tuple(change.values()) for change in item["changes"]] == [
        ("Hourly rate (Fryer repair, Sink repair)", "$110.00", "$95.00"),
        ("Hourly rate (Blocked drain)", "$150.00", "$95.00"),
        ("Dispatch e-mail", "old@example.com", "new@example.com"),
    ]


def test_name_shared_by_two_vendors_is_a_row_error(client):
    VendorFactory.create_batch(2, name="Coldline")

    report = import_lines(client, build_line())

    assert "More than one vendor is named" in report["errors"][0]["message"]


def test_report_stops_at_100_errors(client):
    assert len(import_lines(client, *[build_line(rate="?")] * 150)["errors"]) == 100


def test_file_with_over_30_000_rates_is_rejected(client):
    lines = [build_line(index, "All Cooking equipment") for index in range(2000)]

    assert post_file(client, create_csv(HEADER, *lines)).status_code == 413


@pytest.mark.parametrize("language", ["en", "es"])
def test_template_imports_with_every_category_that_it_lists(client, language):
    response = client.get("/vendors/import/template", HTTP_ACCEPT_LANGUAGE=language)
    workbook = load_workbook(BytesIO(response.content))
    for (category_name,) in list(workbook.worksheets[2].values)[1:]:
        workbook.active.append(["Coldline", category_name, "07030", 110, 165, 75])

    report = post_file(client, create_xlsx(workbook)).json()

    assert (report["errors"], report["ignoredHeadings"]) == ([], [])
    assert RateCard.objects.count() == ServiceCategory.objects.count()


def test_vendor_user_cannot_import():
    file = create_csv(HEADER, build_line())

    assert post_file(create_client(VendorUserFactory()), file).status_code == 403


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_constant(client, django_assert_num_queries, row_count):
    lines = [build_line(f"Vendor {index}") for index in range(row_count)]

    with django_assert_num_queries(10):
        import_lines(client, *lines)
