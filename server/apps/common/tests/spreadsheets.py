from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def create_csv(*lines, encoding="utf-8"):
    return SimpleUploadedFile("table.csv", "\r\n".join(lines).encode(encoding))


def create_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def create_xlsx(workbook):
    content = BytesIO()
    workbook.save(content)
    return SimpleUploadedFile("table.xlsx", content.getvalue())
