from collections.abc import Sequence
from io import BytesIO

from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from apps.common.downloads import build_attachment_headers
from apps.imports.spreadsheets.columns import Column

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES = {(200, XLSX_TYPE): OpenApiTypes.BINARY}
MIN_COLUMN_WIDTH = 24


def build_template_response(
    *, title: str, columns: Sequence[Column], category_names: Sequence[str] = ()
) -> HttpResponse:
    """Return a workbook with empty `columns`, their hints and any `category_names`."""
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    _add_sheet(workbook, title, [[str(column.label) for column in columns]])
    _add_sheet(
        workbook,
        _("Guide"),
        [
            [_("Column"), _("What to enter")],
            *([str(column.label), str(column.hint)] for column in columns),
        ],
    )
    if category_names:
        rows = [[_("Services")], *([name] for name in category_names)]
        _add_sheet(workbook, _("Services"), rows)
    content = BytesIO()
    workbook.save(content)
    return HttpResponse(
        content.getvalue(),
        content_type=XLSX_TYPE,
        headers=build_attachment_headers(f"{title.lower()}.xlsx"),
    )


def _add_sheet(workbook: Workbook, title: str, rows: Sequence[Sequence[str]]) -> None:
    sheet = workbook.create_sheet(title)
    for row in rows:
        sheet.append(row)
    sheet.freeze_panes = "A2"
    for column_number, values in enumerate(zip(*rows, strict=True), start=1):
        sheet.cell(1, column_number).font = Font(bold=True)
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = max(MIN_COLUMN_WIDTH, *map(len, values))
        # As text, postcodes and serial numbers keep their leading zeros.
        dimension.number_format = FORMAT_TEXT
