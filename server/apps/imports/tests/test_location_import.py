from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.common.tests.concurrency import run_concurrently
from apps.imports.tests.spreadsheets import create_csv, create_workbook, create_xlsx
from apps.jobs.tests.factories import JobFactory
from apps.organisations.models import Location
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

HEADER = "Store Name;Address;City;State;Zip;Time Zone;Phone"
NEW_ROW = "Allston;1 Harvard Ave;Boston;MA;02134"
STORED_ROW = "SoHo;210 Canal Street;New York;NY;10013"


@pytest.fixture
def location():
    return LocationFactory(name="SoHo", phone="212 555 0100", access_notes="Side door")


@pytest.fixture
def client(location):
    return create_client(ApproverFactory(organisation=location.organisation))


def post_file(client, file, **fields):
    body = {"file": file, **fields}
    return client.post("/locations/import", body, format="multipart").json()


def import_lines(client, *lines, header=HEADER, **fields):
    return post_file(client, create_csv(header, *lines), **fields)


def get_address(name):
    return Location.objects.values_list("street", "city", "postcode").get(name=name)


def get_error(report):
    (error,) = report["errors"]
    return error["message"]


@pytest.mark.parametrize(
    ("header", "line"),
    [
        ("Store #;Store;Address 1;Town;ST;ZIP", "7;Allston;1 Elm St;Boston;MA;2134"),
        ("Sucursal;Dirección;Ciudad;C.P.", "Allston;1 Elm St;Boston;02134"),
        ("Location;Address", "Allston;1 Elm St, Boston, MA 02134, USA"),
        ("Location;Address", 'Allston;"1 Elm St\nBoston MA 02134"'),
        ("Name;Street;City, State, Zip", "Allston;1 Elm St;Boston, MA 02134"),
    ],
)
def test_usual_layouts_give_the_same_address(client, header, line):
    import_lines(client, line, header=header)

    assert get_address("Allston") == ("1 Elm St", "Boston", "02134")


def test_second_address_line_joins_the_street(client):
    header = "Name;Address 1;Address 2;City;Zip"

    import_lines(client, "Allston;1 Elm St;Suite 4;Boston;02134", header=header)

    assert get_address("Allston")[0] == "1 Elm St, Suite 4"


@pytest.mark.parametrize(("number", "expected"), [(2134, "02134"), (901, "00901")])
def test_numeric_zip_code_regains_its_zeros(client, number, expected):
    rows = [["Name", "Address", "City", "Zip"], ["New", "1 Elm St", "Town", number]]

    post_file(client, create_xlsx(create_workbook(*rows)))

    assert get_address("New")[2] == expected


def test_invalid_zip_code_is_a_row_error(client):
    report = import_lines(client, "New;1 Elm St;Boston;MA;21")

    assert get_error(report) == "ZIP code: “21” is not a 5-digit postal code."


def test_internal_notes_are_not_imported_for_vendors(client):
    report = import_lines(client, NEW_ROW, header=f"{HEADER};Notes")

    assert report["ignoredHeadings"] == ["Notes"]


@pytest.mark.parametrize(
    ("country", "cells", "expected"),
    [
        ("US", "Portland;ME;4101", "America/New_York"),
        ("US", "Portland;Oregon;97205", "America/Los_Angeles"),
        ("US", "Pensacola;FL;32502", "America/Chicago"),
        ("US", "El Paso;;79901", "America/Denver"),
        ("US", "Phenix City;AL;36867;Eastern", "America/New_York"),
        ("US", "Boston;MA;02134;EST", "America/New_York"),
        ("US", "Tempe;AZ;85281;Mountain Standard Time", "America/Phoenix"),
        ("US", "Page;AZ;86040;Mountain", "America/Phoenix"),
        ("US", "Anchorage;AK;99501", "America/Anchorage"),
        ("US", "New Town;;00000;hora del Pacífico", "America/Los_Angeles"),
        ("US", "New Town;;00000;America/Chicago", "America/Chicago"),
        ("CA", "Windsor;NS;B0N 2T0", "America/Halifax"),
        ("MX", "Tijuana;BC;22000", "America/Tijuana"),
        ("DE", "Meißen;;1662", "Europe/Berlin"),
    ],
)
def test_time_zone_needs_no_iana_code(country, cells, expected):
    client = create_client(ApproverFactory(organisation__country=country))

    import_lines(client, f"New;1 Elm St;{cells}")

    assert Location.objects.get(name="New").timezone == expected


@pytest.mark.parametrize(
    ("country", "cells"),
    [
        ("US", "Boston;MA;92134"),
        ("US", "Boston;;00000"),
        ("US", "Phenix City;AL;36867"),
        ("CA", "Nelson;BC;V1L 4H8"),
    ],
)
def test_uncertain_time_zone_is_a_row_error(country, cells):
    client = create_client(ApproverFactory(organisation__country=country))

    report = import_lines(client, f"New;1 Elm St;{cells}")

    assert "can't tell the time zone" in get_error(report)


def test_unknown_time_zone_name_is_a_row_error(client):
    assert "is not a time zone" in get_error(import_lines(client, f"{NEW_ROW};GMT-5"))


def test_preview_names_the_derived_time_zone(client):
    (item,) = import_lines(client, NEW_ROW, dryRun=True)["preview"]

    assert item["details"] == ["1 Harvard Ave, Boston 02134", "Eastern Time (New York)"]


def test_dry_run_saves_nothing(client):
    import_lines(client, NEW_ROW, dryRun=True)

    assert Location.objects.count() == 1


def test_one_invalid_row_saves_nothing(client):
    import_lines(client, NEW_ROW, "Fenway;;Boston;MA;02215")

    assert Location.objects.count() == 1


def test_second_import_adds_no_duplicates(client):
    import_lines(client, NEW_ROW)

    import_lines(client, NEW_ROW.upper())

    assert Location.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_add_no_duplicates(location):
    owners = ApproverFactory.create_batch(2, organisation=location.organisation)

    run_concurrently(
        *(partial(import_lines, create_client(owner), NEW_ROW) for owner in owners)
    )

    assert Location.objects.count() == 2


def test_values_that_the_file_lacks_are_kept(client):
    Location.objects.update(timezone="America/Detroit", tax_rate="0.08", lat=40)
    stored_values = Location.objects.values().get()

    import_lines(client, f"{STORED_ROW};;N/A")

    assert Location.objects.values().get() == stored_values


def test_new_name_at_a_stored_address_renames_the_location(client):
    import_lines(client, "Flagship;210 Canal St.;New York;NY;10013-2401")

    assert Location.objects.get().name == "Flagship"


def test_corrected_zip_code_corrects_the_time_zone(client):
    import_lines(client, "SoHo;210 Canal Street;New Orleans;LA;70130")

    assert Location.objects.get().timezone == "America/Chicago"


def test_rename_reaches_job_search(client, location):
    JobFactory(location=location)

    import_lines(client, STORED_ROW.replace("SoHo", "Flagship"))

    assert "flagship" in location.jobs.get().search_text


def test_two_locations_can_share_an_address(client):
    import_lines(client, STORED_ROW.replace("SoHo", "Rooftop"), STORED_ROW)

    assert set(Location.objects.values_list("name", flat=True)) == {"Rooftop", "SoHo"}


def test_stored_name_at_another_site_is_a_row_error(client):
    report = import_lines(client, "SoHo;1 S Howard Ave;Tampa;FL;33606")

    assert "You already have “SoHo” at 210 Canal Street." in get_error(report)


def test_repeated_name_is_a_row_error(client):
    assert "Row 2 already" in get_error(import_lines(client, NEW_ROW, NEW_ROW))


def test_archived_location_stays_archived(client):
    Location.objects.update(is_archived=True)

    import_lines(client, STORED_ROW)

    assert Location.objects.get().is_archived


def test_preview_lists_a_replaced_value(client):
    (item,) = import_lines(client, f"{STORED_ROW};;212 555 0199")["preview"]

    assert item["changes"] == [
        {"name": "Phone", "oldValue": "212 555 0100", "newValue": "212 555 0199"}
    ]


def test_filled_template_is_imported(client):
    workbook = load_workbook(BytesIO(client.get("/locations/import/template").content))
    workbook.active.append(["Allston", "1 Elm St", "", "Boston", "MA", "02134"])

    assert post_file(client, create_xlsx(workbook))["createdCount"] == 1
