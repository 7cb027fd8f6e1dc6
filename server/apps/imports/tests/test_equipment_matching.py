import pytest

from apps.imports.equipment.equipment_index import is_identifying_serial
from apps.imports.tests.test_equipment_import import (
    create_fryer,
    get_counts,
    import_lines,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def location():
    return LocationFactory()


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
def test_different_unit_is_added(location, first_line, second_line):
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
def test_same_unit_is_updated(location, first_line, second_line):
    import_lines(location, first_line)

    assert get_counts(import_lines(location, second_line)) == (0, 1)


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
