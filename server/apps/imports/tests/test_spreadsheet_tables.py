from datetime import date
from decimal import Decimal

import pytest
from django.core.files.base import ContentFile

from apps.common.errors import InvalidFieldError, TooLargeError
from apps.imports.spreadsheets.columns import Column
from apps.imports.spreadsheets.tables import read_table
from apps.imports.tests.spreadsheets import (
    create_csv,
    create_strict_xlsx,
    create_workbook,
    create_xlsx,
    replace_in_xlsx,
)

COLUMNS = (
    Column("Name", "name, nombre", "", is_required=True),
    Column("Trip fee", "trip fee, traslado", "", is_required=True),
)
HEADINGS = ["Name", "Trip fee"]


def read_values(file):
    rows = read_table(file, COLUMNS).rows
    return [[row.cells.get(column) for column in COLUMNS] for row in rows]


def read_error_message(file):
    with pytest.raises(InvalidFieldError) as raised:
        read_table(file, COLUMNS)
    return raised.value.message


def replace_in_part(part_name, old_bytes, new_bytes):
    file = create_xlsx(create_workbook(HEADINGS, ["Coldline", 75]))
    return replace_in_xlsx(file, part_name, old_bytes, new_bytes)


@pytest.mark.parametrize(
    "text",
    [
        'Name,Trip fee\n"Peña, Inc.",75',
        "Name;Trip fee\rPeña, Inc.;75\r",
        "Name\tTrip fee\nPeña, Inc.\t75",
        '"Name";"Trip fee"\n"Peña, Inc.";"75"',
        'Trip fee, Name\n75, "Peña, Inc."',
        "sep=;\nName;Trip fee\nPeña, Inc.;75",
        "Our vendors, 2027\n\nName;Trip fee\nPeña, Inc.;75",
        "Name;Trip fee;\n;;\n   \nPeña, Inc.;75;\n;;",
        "Name;Trip fee\n-;$\nPeña, Inc.;75\nTotal:;$75.00",
        "NAME ;trip_fee\nPeña, Inc.;75",
        "name;tripFee (per visit)\nPeña, Inc.;75",
        "Nombre;Traslado\nPeña, Inc.;75",
    ],
)
def test_csv_layout_does_not_change_the_values(text):
    assert read_values(create_csv(text)) == [["Peña, Inc.", "75"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_csv_encoding_does_not_change_the_values(encoding):
    file = create_csv("Name,Trip fee", "Peña Frío,€75", encoding=encoding)

    assert read_values(file) == [["Peña Frío", "€75"]]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("name", ["Oven", "½±§", "CAFÉ ÑU"])
def test_csv_of_mostly_symbols_keeps_its_characters(encoding, name):
    file = create_csv("Name;;;;;;Trip fee", f"{name};;;;;;€900", encoding=encoding)

    assert read_values(file) == [[name, "€900"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("heading", ["Área", "€", '"#"'])
def test_first_character_does_not_decide_the_encoding(encoding, heading):
    file = create_csv(f"{heading},Name,Trip fee", "1,Peña,€75", encoding=encoding)

    assert read_values(file) == [["Peña", "€75"]]


def test_binary_file_is_rejected():
    file = ContentFile(bytes(range(256)))

    assert "couldn't read this file" in read_error_message(file)


def test_row_number_counts_title_and_empty_rows():
    file = create_csv("Vendors", "", "Name,Trip fee", '"Two\nlines",1', "", "B,2")

    assert [row.number for row in read_table(file, COLUMNS).rows] == [4, 6]


def test_unknown_heading_is_reported():
    file = create_csv("Name,Fax,Trip fee", "Coldline,555,75")

    assert read_table(file, COLUMNS).ignored_headings == ["Fax"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Name,Fax\nColdline,75", "couldn't find these columns: Trip fee."),
        ("Name,NAME,Trip fee\nA,B,75", "More than one column holds “Name”"),
        ("Name,Trip fee\n", "no rows under its headings"),
        ("Name,Trip fee\nColdline,75,50", "Row 2 has more values"),
        ('Name,Trip fee\nA,1\n"B,2\nC,3', "Row 3 has a quotation mark"),
    ],
)
def test_malformed_csv_is_rejected_with_its_cause(text, expected_message):
    assert expected_message in read_error_message(create_csv(text))


@pytest.mark.parametrize(
    ("value", "number_format", "expected_cell"),
    [
        (0.1 + 0.2, "General", Decimal("0.3")),
        (2134, "00000", "02134"),
        (21341001, r"00000\-0000", "02134-1001"),
        (42, '"SN-"0000', "SN-0042"),
        (123456, "000", "123456"),
        (1234567890123456789, "0", Decimal("1.23456789012346E+18")),
        ("Two_x000D_\nlines", "General", "Two\r\nlines"),
        (75.5, "#,##0.00 [$€-407]", "€75.50"),
        (date(2024, 2, 1), "dd/mm/yyyy", "2024-02-01"),
    ],
)
def test_workbook_cell_is_converted_by_its_type_and_format(
    value, number_format, expected_cell
):
    workbook = create_workbook(HEADINGS, ["Coldline", value])
    workbook.active["B2"].number_format = number_format

    assert read_values(create_xlsx(workbook)) == [["Coldline", expected_cell]]


@pytest.mark.parametrize(
    ("rows", "merged_ranges", "expected"),
    [
        ([HEADINGS, ["A", 1], [None, 2]], ["A2:A3"], [["A", 1], ["A", 2]]),
        ([HEADINGS, ["A", 1], ["B"]], ["B2:B3"], [["A", 1], ["B", 1]]),
        ([HEADINGS, ["A", 1]], ["A2:A3", "B2:B3"], [["A", 1]]),
        ([HEADINGS, [], ["A", 1]], ["A1:A2", "B1:B2"], [["A", 1]]),
        ([["Name", None, "Trip fee"], ["A", None, 1]], ["A1:B1", "A2:B2"], [["A", 1]]),
        ([["Name", "Rate", "Trip fee"], ["A", 1]], ["B2:C2"], [["A", 1]]),
    ],
)
def test_merged_cells_are_read_as_shown(rows, merged_ranges, expected):
    workbook = create_workbook(*rows)
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)

    assert read_values(create_xlsx(workbook)) == expected


def test_strict_workbook_is_read():
    workbook = create_workbook(HEADINGS, ["Coldline", date(2024, 2, 1)])

    assert read_values(create_strict_xlsx(workbook)) == [["Coldline", "2024-02-01"]]


@pytest.mark.parametrize("other_heading", ["Nombre", "Name (former)"])
def test_exact_heading_outranks_another(other_heading):
    file = create_csv(f"{other_heading},Name,Trip fee", "A,B,75")

    table = read_table(file, COLUMNS)

    assert table.rows[0].cells[COLUMNS[0]] == "B"
    assert table.ignored_headings == [other_heading]


def test_table_is_found_on_a_later_sheet():
    workbook = create_workbook(HEADINGS, ["Coldline", 75])
    workbook.create_sheet("Cover", 0).append(["Our vendors"])

    assert read_values(create_xlsx(workbook)) == [["Coldline", 75]]


def test_table_on_two_sheets_is_rejected():
    workbook = create_workbook(HEADINGS, ["Coldline", 75])
    workbook.copy_worksheet(workbook.active)

    assert "More than one sheet" in read_error_message(create_xlsx(workbook))


def test_sheet_with_wrong_dimensions_is_read_whole():
    file = replace_in_part("xl/worksheets/sheet1.xml", b'"A1:B2"', b'"A1:A1"')

    assert read_values(file) == [["Coldline", 75]]


def test_truncated_workbook_is_rejected():
    content = create_xlsx(create_workbook(HEADINGS)).read()[:500]

    assert "couldn't read this file" in read_error_message(ContentFile(content))


def test_10_000_rows_are_read():
    assert len(read_values(create_csv("Name,Trip fee", *["A,1"] * 10_000))) == 10_000


def test_10_001_rows_are_rejected():
    with pytest.raises(TooLargeError):
        read_values(create_csv("Name,Trip fee", *["A,1"] * 10_001))


def test_file_over_5_mb_is_rejected():
    with pytest.raises(TooLargeError):
        read_values(ContentFile(b"a" * (5 * 1024 * 1024 + 1)))


@pytest.mark.parametrize(
    ("part_name", "marker", "padding", "repeat_count"),
    [
        ("xl/worksheets/sheet1.xml", b"</sheetData>", b" ", 31 * 1024 * 1024),
        ("xl/worksheets/sheet1.xml", b"</row>", b"<c/>", 600_000),
        ("xl/styles.xml", b"</cellXfs>", b"<xf/>", 200_000),
    ],
)
def test_workbook_over_the_uncompressed_size_limit_is_rejected(
    part_name, marker, padding, repeat_count
):
    file = replace_in_part(part_name, marker, padding * repeat_count + marker)

    with pytest.raises(TooLargeError):
        read_values(file)


def test_workbook_with_an_enormous_row_number_is_rejected():
    file = replace_in_part("xl/worksheets/sheet1.xml", b'r="2"', b'r="9999999999"')

    with pytest.raises(TooLargeError):
        read_values(file)


def test_workbook_with_many_rows_that_reach_the_last_column_is_rejected():
    workbook = create_workbook(HEADINGS, *[{"XFD": "note"}] * 200)

    with pytest.raises(TooLargeError):
        read_values(create_xlsx(workbook))
