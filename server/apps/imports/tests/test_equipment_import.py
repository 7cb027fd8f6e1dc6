from datetime import date
from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.common.tests.concurrency import run_concurrently
from apps.imports.tests.equipment_calls import (
    create_approver_client,
    get_counts,
    import_lines,
    post_file,
)
from apps.imports.tests.spreadsheets import create_csv, create_workbook, create_xlsx
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def location():
    return LocationFactory()


def test_every_column_is_saved(location):
    file = create_csv(
        "Name,Type,Brand,Model #,S/N,Room,Install date,Warranty,Replacement cost",
        'Left fryer,Fryer,Hotside,GF-45,004471,Hot line,6/1/18,2020-06-01,"$3,000.00"',
    )

    post_file(location, file)

    [equipment] = create_approver_client(location).get("/equipment").json()["results"]
    expected = {
        "label": "Left fryer",
        "categoryName": "Fryer repair",
        "make": "Hotside",
        "model": "GF-45",
        "serial": "004471",
        "area": "Hot line",
        "installedOn": "2018-06-01",
        "warrantyEndsOn": "2020-06-01",
        "replacementCost": "3000.00",
    }
    assert {field: equipment[field] for field in expected} == expected


@pytest.mark.parametrize(
    ("country", "expected"),
    [("US", "Installed March 4, 2021"), ("MX", "Installed April 3, 2021")],
)
def test_preview_shows_how_an_ambiguous_date_was_read(country, expected):
    location = LocationFactory(organisation__country=country)

    report = import_lines(location, "Left fryer;Fryer;;;03/04/2021", dryRun=True)

    assert expected in report["preview"][0]["details"]


def test_dry_run_saves_nothing(location):
    report = import_lines(location, "Left fryer;Fryer", dryRun=True)

    assert get_counts(report) == (1, 0)
    assert not Equipment.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_no_duplicates(location):
    category_name = CategoryFactory().names["en"]
    lines = [f"Unit {index};{category_name}" for index in range(200)]
    clients = [create_approver_client(location) for _ in range(2)]

    run_concurrently(
        *(partial(import_lines, location, *lines, client=client) for client in clients)
    )

    assert Equipment.objects.count() == 200


@pytest.mark.parametrize("placeholder", ["N/A", "-", "?", "unknown", "Ilegible"])
def test_placeholder_is_an_empty_cell(location, placeholder):
    import_lines(location, f"Left fryer;Fryer;{placeholder};;{placeholder}")

    assert Equipment.objects.values_list("serial", "installed_on").get() == ("", None)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (";Fryer", "Fill in “Name”."),
        ("Oven;Ovn repair", "Did you mean “Oven repair”?"),
        ("Oven;Oven;A1", "Row 2 already describes this unit."),
        ("Oven;Oven;1.23457E+11", "has lost digits"),
        ("Oven;Oven;#VALUE!", "is a spreadsheet error"),
        ("Oven;Pilot light", "fits several services"),
        ("Oven;Oven;;;6/1/62", "installation date that isn't in the future"),
        ("Oven;Oven;;;2019", "is not a date"),
        ("Oven;Oven;;;14/03/2021", "has day and month swapped"),
        ("Oven;Oven;;;2021-03-14;2020-03-14", "on or after the installation date"),
        ("Oven;Oven;;;;;€900", "is not in USD"),
    ],
)
def test_invalid_row_is_reported_and_nothing_is_saved(location, line, expected):
    [error] = import_lines(location, "Left fryer;Fryer;A1", line)["errors"]

    assert error["rowNumber"] == 3
    assert expected in error["message"]
    assert not Equipment.objects.exists()


def test_every_error_of_a_row_is_reported(location):
    [error] = import_lines(location, ";Zzz;;;2062-01-01;soon;free")["errors"]

    assert [line.partition(":")[0] for line in error["message"].splitlines()] == [
        "Fill in “Name”.",
        "Category",
        "Warranty ends on",
        "Replacement cost",
        "Installed on",
    ]


def test_headings_of_another_asset_tool_are_read(location):
    file = create_csv(
        "Description,Asset Name,Asset Type,Model Number,Model,Warranty Expiry Date",
        "By the door,Left fryer,Fryer,45-001,GF-45,2028-06-01",
    )

    post_file(location, file)

    values = Equipment.objects.values_list("label", "model", "warranty_ends_on").get()
    assert values == ("Left fryer", "GF-45", date(2028, 6, 1))


def test_workbooks_date_and_number_cells_are_read(location):
    workbook = create_workbook(
        ["Name", "Category", "Serial", "Installed"],
        ["Left fryer", "Fryer", 123456789012, date(2021, 3, 4)],
    )

    post_file(location, create_xlsx(workbook))

    equipment = Equipment.objects.get()
    assert (equipment.serial, equipment.installed_on) == (
        "123456789012",
        date(2021, 3, 4),
    )


@pytest.mark.parametrize("language", ["en", "es"])
def test_every_heading_of_the_template_is_recognized(location, language):
    response = create_approver_client(location).get(
        "/equipment/import/template", headers={"Accept-Language": language}
    )
    workbook = load_workbook(BytesIO(response.content))
    workbook.worksheets[0].append(["Left fryer", "Fryer"])

    report = post_file(location, create_xlsx(workbook)).json()

    assert (report["createdCount"], report["ignoredHeadings"]) == (1, [])


def test_requester_cannot_import(location):
    client = create_client(RequesterFactory(organisation=location.organisation))

    assert import_lines(location, "Oven;Oven", client=client)["code"] == "wrong_role"


def test_location_of_another_organisation_is_not_found(location):
    client = create_approver_client(LocationFactory())

    assert import_lines(location, "Oven;Oven", client=client)["code"] == "not_found"


def test_archived_location_is_rejected():
    report = import_lines(LocationFactory(is_archived=True), "Oven;Oven")

    assert "locationId" in report["fields"]


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_independent_of_row_count(
    location, row_count, django_assert_num_queries
):
    lines = [f"Unit {index};Fryer" for index in range(row_count)]
    client = create_approver_client(location)
    import_lines(location, *lines, client=client)

    with django_assert_num_queries(8):
        assert (
            import_lines(location, *lines, client=client)["updatedCount"] == row_count
        )
