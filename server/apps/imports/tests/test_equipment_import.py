from datetime import date
from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, RequesterFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.common.tests.concurrency import run_concurrently
from apps.imports.category_names import CategoryIndex
from apps.imports.tests.spreadsheets import create_csv, create_workbook, create_xlsx
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory

pytestmark = pytest.mark.django_db

HEADER = "label;category;serial;area;installedOn;warrantyEndsOn;replacementCost"


@pytest.fixture
def location():
    return LocationFactory()


def create_approver_client(location):
    return create_client(ApproverFactory(organisation=location.organisation))


def post_file(location, file, *, client=None, **fields):
    client = client or create_approver_client(location)
    body = {"file": file, "locationId": location.id, **fields}
    return client.post("/equipment/import", body, format="multipart")


def import_lines(location, *lines, **fields):
    return post_file(location, create_csv(HEADER, *lines), **fields).json()


def create_fryer(**fields):
    return EquipmentFactory(category__slug="fryer-repair", **fields)


def get_counts(report):
    return report["createdCount"], report["updatedCount"]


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
    "name",
    ["fryer repair", "FRYER", "Freidoras", "fryer-repair", "Fryers", "Deep fryer"],
)
def test_category_is_found_by_its_name_or_the_equipment_type(location, name):
    import_lines(location, f"Left fryer;{name}")

    assert Equipment.objects.get().category.slug == "fryer-repair"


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


def test_second_import_adds_no_duplicates(location):
    lines = [
        "Fryer;Fryer;A1",
        "Fryer;Fryer;A2",
        "Fryer;Fryer",
        "Hand sink;Plumbing;;Bar",
        "Hand sink;Plumbing;;Kitchen",
    ]
    import_lines(location, *lines)

    report = import_lines(location, *lines)

    assert get_counts(report) == (0, 5)
    assert Equipment.objects.count() == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_no_duplicates(location):
    category_name = CategoryFactory().names["en"]
    lines = [f"Unit {index};{category_name}" for index in range(200)]
    clients = [create_approver_client(location) for _ in range(2)]

    run_concurrently(
        *(partial(import_lines, location, *lines, client=client) for client in clients)
    )

    assert Equipment.objects.count() == 200


def test_empty_cell_keeps_the_stored_value(location):
    create_fryer(location=location, label="Left fryer", serial="A1")

    import_lines(location, "LEFT FRYER;Fryer;;Hot line")

    assert Equipment.objects.values_list("serial", "area").get() == ("A1", "Hot line")


def test_same_name_with_another_serial_creates_new_equipment(location):
    create_fryer(location=location, label="Left fryer", serial="A1")

    assert get_counts(import_lines(location, "Left fryer;Fryer;B2")) == (1, 0)


def test_same_name_at_another_location_creates_new_equipment(location):
    create_fryer(location__organisation=location.organisation, label="Left fryer")

    assert get_counts(import_lines(location, "Left fryer;Fryer")) == (1, 0)


def test_active_equipment_is_matched_before_archived_equipment(location):
    create_fryer(location=location, label="Left fryer", is_archived=True)
    active_equipment = create_fryer(location=location, label="Left fryer", area="Bar")

    import_lines(location, "Left fryer;Fryer;A1")

    assert Equipment.objects.get(serial="A1") == active_equipment


def test_row_that_matches_two_stored_records_is_rejected(location):
    import_lines(location, "Hand sink;Plumbing;;Bar", "Hand sink;Plumbing;;Kitchen")

    [error] = import_lines(location, "Hand sink;Plumbing")["errors"]

    assert "more than one of your units" in error["message"]


def test_job_is_found_by_the_imported_label_of_its_equipment(location):
    equipment = create_fryer(location=location, label="Old name", serial="A-1")
    scenario = JobScenario(location=location, equipment_id=equipment.id)

    import_lines(location, "Bertha;Fryer;a1")

    jobs = create_client(scenario.approver).get("/jobs?search=bertha").json()["results"]
    assert [job["id"] for job in jobs] == [str(scenario.job_id)]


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


@pytest.mark.parametrize(
    ("keyword", "expected_slug"),
    [
        ("Ice maker", "ice-machine-repair"),
        ("Fridge", "reach-in-fridge-repair"),
        ("Neveras", "reach-in-fridge-repair"),
        ("Congeladores", "reach-in-freezer-repair"),
    ],
)
def test_category_is_found_by_a_catalog_keyword(location, keyword, expected_slug):
    import_lines(location, f"Unit;{keyword}")

    assert Equipment.objects.get().category.slug == expected_slug


@pytest.mark.parametrize("language", ["en", "es"])
def test_each_category_name_resolves_to_its_own_category(language):
    index = CategoryIndex(includes_groups=False)
    names = [choice.categories[0].names[language] for choice in index.choices]

    assert [index.get_choice(name) for name in names] == index.choices


def test_suggestion_is_in_the_language_of_the_user(location):
    body = {"file": create_csv(HEADER, "Horno;Ovn repair"), "locationId": location.id}

    response = create_approver_client(location).post(
        "/equipment/import", body, format="multipart", headers={"Accept-Language": "es"}
    )

    assert "Reparación de horno" in response.json()["errors"][0]["message"]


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
