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


def get_label(equipment):
    return create_staff_client(equipment).get(f"/equipment/{equipment.id}/label.pdf")


def get_location_labels(equipment):
    return create_staff_client(equipment).get(
        f"/locations/{equipment.location_id}/labels.pdf"
    )


def decode_pages(content):
    """Return the QR code texts on each page of the PDF `content`, at 144 dpi."""
    images = [page.render(scale=2).to_pil() for page in pypdfium2.PdfDocument(content)]
    return [{code.text for code in zxingcpp.read_barcodes(image)} for image in images]


def build_links(equipment_list):
    return {
        f"http://127.0.0.1:8000/open/equipment/{equipment.id}/request"
        for equipment in equipment_list
    }


def test_rendered_label_decodes_to_the_equipment_request_link():
    equipment = EquipmentFactory()

    assert decode_pages(get_label(equipment).content) == [build_links([equipment])]


@pytest.mark.parametrize("country", ["US", "ES"])
def test_eleventh_label_starts_a_second_sheet(country):
    last_equipment = EquipmentFactory(
        label="Wok", location__organisation__country=country
    )
    first_page_equipment = EquipmentFactory.create_batch(
        10, location=last_equipment.location
    )

    pages = decode_pages(get_location_labels(last_equipment).content)

    assert pages == [build_links(first_page_equipment), build_links([last_equipment])]


@pytest.mark.parametrize(("country", "expected_size"), [("US", LETTER), ("ES", A4)])
def test_sheet_has_the_countrys_paper_size(country, expected_size):
    equipment = EquipmentFactory(location__organisation__country=country)

    page = pypdfium2.PdfDocument(get_label(equipment).content)[0]

    assert page.get_size() == pytest.approx(expected_size)


@pytest.mark.parametrize(
    "label", ["Cámara nº 2 <b>& freidora", " ".join(["Refrigeración"] * 8)]
)
def test_name_is_printed_whole_and_as_typed(label):
    equipment = EquipmentFactory(label=label, area="Línea caliente " * 8)

    assert label in read_pdf_pages(get_label(equipment).content)[0]


def test_sheet_excludes_archived_equipment():
    equipment = EquipmentFactory()
    EquipmentFactory(location=equipment.location, is_archived=True)

    assert decode_pages(get_location_labels(equipment).content) == [
        build_links([equipment])
    ]


def test_location_without_equipment_is_rejected():
    response = get_location_labels(EquipmentFactory(is_archived=True))

    assert response.json()["code"] == "no_equipment"


def test_location_over_the_label_limit_is_rejected():
    equipment = EquipmentFactory()
    Equipment.objects.bulk_create(
        EquipmentFactory.build_batch(
            MAX_LABEL_COUNT, location=equipment.location, category=equipment.category
        )
    )

    assert get_location_labels(equipment).json()["code"] == "too_many_labels"


@pytest.mark.parametrize(
    "path",
    [
        "/equipment/{equipment.id}/label.pdf",
        "/locations/{equipment.location_id}/labels.pdf",
    ],
)
def test_labels_of_another_organisation_are_not_found(path):
    client = create_staff_client(EquipmentFactory())

    assert client.get(path.format(equipment=EquipmentFactory())).status_code == 404
