from django.db import models

from apps.exports.invoice_csv.program_rows import Program
from apps.exports.invoice_csv.quickbooks import QUICKBOOKS
from apps.exports.invoice_csv.xero import XERO


class ExportLayout(models.TextChoices):
    STANDARD = "standard"
    QUICKBOOKS = "quickbooks"
    XERO = "xero"


PROGRAMS_BY_LAYOUT: dict[str, Program] = {
    ExportLayout.QUICKBOOKS: QUICKBOOKS,
    ExportLayout.XERO: XERO,
}
