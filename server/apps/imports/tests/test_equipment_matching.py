import pytest

from apps.accounts.tests.clients import create_client
from apps.imports.equipment.equipment_index import is_identifying_serial
from apps.imports.tests.equipment_calls import get_counts, import_lines
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def location():
    return LocationFactory()


def create_fryer(**fields):
    return EquipmentFactory(category__slug="fryer-repair", **fields)


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Fryer;Fryer;unreadable", "Ice machine;Ice machine;unreadable"),
        ("Left fryer;Fryer;rubbed off", "Right fryer;Fryer;rubbed off"),
        ("Fryer;Fryer;4471", "Ice machine;Ice machine;4471"),
        ("Hand sink;Sink;;Prep", "Hand sink;Sink;;Bar"),
        ("Hand sink;Sink;0000;Prep", "Hand sink;Sink;0000;Bar"),
        ("Hand sink;Sink;;Prep", "Hand sink;Sink;A1;Bar"),
        ("Walk-in;Walk-in cooler", "Walk-in;Walk-in freezer"),
        ("Fryer 1-1;Fryer", "Fryer 11;Fryer"),
    ],
)
def test_different_equipment_is_added(location, first_line, second_line):
    import_lines(location, first_line)

    assert get_counts(import_lines(location, second_line)) == (1, 0)
    assert location.equipment.count() == 2


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Fryer;Fryer;rubbed off", "Fryer;Fryer;rubbed off"),
        ("Fryer #1;Fryer", "fryer 1;Fryer;A1;Bar"),
        ("Fryer;Fryer;A1;Prep", "Bertha;Fryer;A1;Bar"),
        ("Combi;Oven;A1", "Combi;Combi oven;A1"),
    ],
)
def test_same_equipment_is_updated(location, first_line, second_line):
    import_lines(location, first_line)

    assert get_counts(import_lines(location, second_line)) == (0, 1)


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


def test_rows_of_one_file_may_share_a_remark_as_their_serial(location):
    report = import_lines(location, "Left;Fryer;ask Sal", "Right;Fryer;ask Sal")

    assert get_counts(report) == (2, 0)


def test_stored_placeholder_is_replaced_by_the_serial(location):
    create_fryer(location=location, label="Fryer", serial="unreadable")

    import_lines(location, "Fryer;Fryer;A1")

    assert location.equipment.get().serial == "A1"


@pytest.mark.parametrize(
    "serial",
    [
        "behind unit",
        "see page 2",
        "0",
        "000-000",
        "99999",
        "123456",
        "44??1",
        "1.23457E11",
        "123457000000",
        "987654321098765000",
        "2024-04-03",
        "3-Apr",
    ],
)
def test_filler_or_damaged_serial_is_no_identity(serial):
    assert not is_identifying_serial(serial)


@pytest.mark.parametrize(
    "serial", ["A1", "004471", "1804E0123", "SN 88-1200", "ABC-12"]
)
def test_ordinary_serial_is_an_identity(serial):
    assert is_identifying_serial(serial)


def test_preview_shows_each_replaced_value(location):
    import_lines(location, "Fryer;Fryer;A1;Prep;2020-01-02;;900")
    line = "Bertha;Fryer;A1;Bar;2021-03-04;2025-01-01;1200"

    [item] = import_lines(location, line, dryRun=True)["preview"]

    assert [tuple(change.values()) for change in item["changes"]] == [
        ("Name", "Fryer", "Bertha"),
        ("Area", "Prep", "Bar"),
        ("Installed on", "January 2, 2020", "March 4, 2021"),
        ("Replacement cost", "$900.00", "$1,200.00"),
    ]


def test_preview_includes_a_replaced_value_after_the_first_50_rows(location):
    import_lines(location, "Fryer;Fryer;A1")
    lines = [f"Unit {index};Oven" for index in range(60)]

    preview = import_lines(location, *lines, "Bertha;Fryer;A1", dryRun=True)["preview"]

    assert [item["title"] for item in preview[49:]] == ["Unit 49", "Bertha"]
