import pypdfium2
import pytest
import zxingcpp
from reportlab.lib.pagesizes import A4, LETTER

from apps.common.tests.downloads import read_pdf_pages
from apps.equipment.labels import MAX_LABEL_COUNT
from apps.equipment.tests.equipment_jobs import create_staff_client
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


def get_label(unit):
    return create_staff_client(unit).get(f"/equipment/{unit.id}/label.pdf")


def get_location_labels(unit):
    return create_staff_client(unit).get(f"/locations/{unit.location_id}/labels.pdf")


def decode_pages(content):
    """Return the texts of the QR codes on each page, rendered at 144 dpi."""
    images = [page.render(scale=2).to_pil() for page in pypdfium2.PdfDocument(content)]
    return [{code.text for code in zxingcpp.read_barcodes(image)} for image in images]


def build_links(units):
    return {f"pilotlight://equipment/{unit.id}/request" for unit in units}


def test_rendered_label_decodes_to_the_units_request_link():
    unit = EquipmentFactory()

    assert decode_pages(get_label(unit).content) == [build_links([unit])]


@pytest.mark.parametrize("country", ["US", "ES"])
def test_eleventh_label_starts_a_second_sheet(country):
    last_unit = EquipmentFactory(label="Wok", location__organisation__country=country)
    first_units = EquipmentFactory.create_batch(10, location=last_unit.location)

    pages = decode_pages(get_location_labels(last_unit).content)

    assert pages == [build_links(first_units), build_links([last_unit])]


@pytest.mark.parametrize(("country", "expected_size"), [("US", LETTER), ("ES", A4)])
def test_sheet_has_the_countrys_paper_size(country, expected_size):
    unit = EquipmentFactory(location__organisation__country=country)

    page = pypdfium2.PdfDocument(get_label(unit).content)[0]

    assert page.get_size() == pytest.approx(expected_size)


@pytest.mark.parametrize(
    "label", ["Cámara nº 2 <b>& freidora", " ".join(["Refrigeración"] * 8)]
)
def test_name_is_printed_whole_and_as_typed(label):
    unit = EquipmentFactory(label=label, area="Línea caliente " * 8)

    assert label in read_pdf_pages(get_label(unit).content)[0]


def test_archived_unit_is_left_off_the_sheet():
    unit = EquipmentFactory()
    EquipmentFactory(location=unit.location, is_archived=True)

    assert decode_pages(get_location_labels(unit).content) == [build_links([unit])]


def test_location_without_equipment_says_so():
    response = get_location_labels(EquipmentFactory(is_archived=True))

    assert response.json()["code"] == "no_equipment"


def test_location_over_the_label_limit_is_refused():
    unit = EquipmentFactory()
    Equipment.objects.bulk_create(
        EquipmentFactory.build_batch(
            MAX_LABEL_COUNT, location=unit.location, category=unit.category
        )
    )

    assert get_location_labels(unit).json()["code"] == "too_many_labels"


@pytest.mark.parametrize(
    "path",
    ["/equipment/{unit.id}/label.pdf", "/locations/{unit.location_id}/labels.pdf"],
)
def test_labels_of_another_organisation_are_not_found(path):
    client = create_staff_client(EquipmentFactory())

    assert client.get(path.format(unit=EquipmentFactory())).status_code == 404
