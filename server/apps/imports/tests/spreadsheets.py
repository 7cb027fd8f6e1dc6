import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.base import ContentFile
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


def create_strict_xlsx(workbook):
    """Save `workbook` with the namespaces and dates of Strict Open XML."""
    workbook.iso_dates = True
    source = ZipFile(create_xlsx(workbook))
    content = BytesIO()
    with ZipFile(content, "w") as archive:
        for name in source.namelist():
            part = re.sub(
                rb"schemas.openxmlformats.org/(spreadsheetml|officeDocument)/2006",
                rb"purl.oclc.org/ooxml/\1",
                source.read(name),
            )
            part = part.replace(b"<workbook ", b'<workbook conformance="strict" ')
            archive.writestr(name, part)
    return ContentFile(content.getvalue())


def replace_in_xlsx(file, part_name, old_bytes, new_bytes):
    source = ZipFile(file)
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            part = source.read(name)
            if name == part_name:
                assert old_bytes in part
                part = part.replace(old_bytes, new_bytes)
            archive.writestr(name, part)
    return ContentFile(content.getvalue())
