"""The inspection record as a document for an inspector."""

import gc
from pathlib import Path
from tempfile import TemporaryDirectory

from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, Spacer

from apps.common.dates import format_long_date
from apps.common.pdf import styles
from apps.common.pdf.document import render_pdf
from apps.common.pdf.elements import Cell, build_table, build_text
from apps.maintenance.enums import InspectionStatus
from apps.maintenance.inspections.certificates import (
    build_certificate_pages,
    find_certified_entry,
)
from apps.maintenance.inspections.record import (
    InspectionItem,
    InspectionRecord,
    ServiceEntry,
)
from apps.maintenance.intervals import describe_interval
from apps.organisations.models import Location

SECTION_GAP = 14

COLOR_BY_STATUS = {
    InspectionStatus.UP_TO_DATE: styles.SUCCESS_COLOR,
    InspectionStatus.DUE_SOON: styles.WARNING_COLOR,
    InspectionStatus.OVERDUE: styles.ACCENT_COLOR,
    InspectionStatus.NO_RECORD: styles.SECONDARY_TEXT_COLOR,
    InspectionStatus.NOT_APPLICABLE: styles.SECONDARY_TEXT_COLOR,
}


def render_inspection_pdf(record: InspectionRecord) -> bytes:
    location = record.summary.location
    title = _("Inspection record")
    disclaimer = _(
        "Due dates follow typical intervals, and local rules may differ. This record "
        "does not certify compliance."
    )
    flowables = [
        build_text(title, styles.TITLE),
        *_build_address(location),
        Spacer(0, SECTION_GAP),
        _build_overview(record),
        Spacer(0, SECTION_GAP),
        build_text(disclaimer, styles.CAPTION),
    ]
    recorded_items = [item for item in record.items if item.entries]
    for item in recorded_items:
        flowables.append(build_text(item.category.name, styles.HEADING))
        flowables.append(_build_history(item))
    with TemporaryDirectory() as image_directory:
        for item in recorded_items:
            flowables.extend(build_certificate_pages(item, Path(image_directory)))
        content = render_pdf(
            title=title, country=location.organisation.country, flowables=flowables
        )
    # ReportLab's reference cycles would keep the images until a full collection.
    gc.collect()
    return content


def _build_address(location: Location) -> list[Flowable]:
    today = format_long_date(location.get_local_date())
    return [
        build_text(_("As of %(date)s") % {"date": today}, styles.CAPTION),
        Spacer(0, SECTION_GAP),
        build_text(f"{location.organisation.name} · {location.name}", styles.STRONG),
        build_text(f"{location.street}, {location.city} {location.postcode}"),
    ]


def _build_header(*labels: str) -> list[Cell]:
    return [build_text(label, styles.LABEL) for label in labels]


def _build_overview(record: InspectionRecord) -> Flowable:
    header = _build_header(_("Service"), _("Last done"), _("Next due"), _("Status"))
    rows = [_build_overview_row(item) for item in record.items]
    return build_table([header, *rows], percentages=[36, 24, 24, 16])


def _build_overview_row(item: InspectionItem) -> list[Cell]:
    state = item.state
    name = [build_text(item.category.name, styles.STRONG)]
    if state.status != InspectionStatus.NOT_APPLICABLE:
        interval = describe_interval(state.rule.every_days)
        caption = _("Typically %(interval)s") % {"interval": interval}
        name.append(build_text(caption, styles.CAPTION))
    return [
        name,
        *(
            build_text(format_long_date(day) if day else "–")
            for day in (state.last_done_on, state.next_due_on)
        ),
        build_text(
            str(state.status.label),
            styles.STRONG,
            color=COLOR_BY_STATUS[state.status],
        ),
    ]


def _build_history(item: InspectionItem) -> Flowable:
    header = _build_header(_("Date"), _("Done by"), _("Certificate or manifest"))
    certified_entry = find_certified_entry(item)
    rows = [
        _build_history_row(entry, is_attached=entry is certified_entry)
        for entry in item.entries
    ]
    return build_table([header, *rows], percentages=[30, 44, 26])


def _build_history_row(entry: ServiceEntry, *, is_attached: bool) -> list[Cell]:
    if is_attached:
        certificate = build_text(_("Attached"))
    elif entry.certificates:
        certificate = build_text(_("On file in the app"))
    else:
        certificate = build_text(_("None on file"), color=styles.SECONDARY_TEXT_COLOR)
    source = build_text(_describe_source(entry), styles.CAPTION)
    return [
        build_text(format_long_date(entry.done_on)),
        [build_text(entry.provider_name), source],
        certificate,
    ]


def _describe_source(entry: ServiceEntry) -> str:
    if entry.job_number:
        return _("Pilotlight job #%(number)s") % {"number": entry.job_number}
    if entry.is_recorded_by_coordinator:
        return _("Recorded by a Pilotlight coordinator")
    return _("Reported by the restaurant")
