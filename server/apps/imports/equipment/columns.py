from django.utils.translation import gettext_lazy as _

from apps.imports.spreadsheets.tables import Column

LABEL = Column(
    label=_("Name"),
    headings="label, name, equipment, equipment name, unit, unit name, asset, "
    "asset name, nombre, nombre del equipo, equipo, etiqueta",
    hint=_("What your staff call the unit, such as Left fryer."),
    is_required=True,
)
CATEGORY = Column(
    label=_("Category"),
    headings="category, service, service category, service type, type, "
    "equipment type, asset type, categoría, servicio, tipo, tipo de equipo",
    hint=_("The service that repairs it, from the Services sheet."),
    is_required=True,
)
AREA = Column(
    label=_("Area"),
    headings="area, room, station, zone, área, zona",
    hint=_("Optional. Where it stands, such as Hot line."),
)
MAKE = Column(
    label=_("Make"),
    headings="make, brand, manufacturer, marca, fabricante",
    hint=_("Optional. The maker's name."),
)
MODEL = Column(
    label=_("Model"),
    headings="model, model number, model no, modelo, número de modelo",
    hint=_("Optional. From the unit's data plate."),
)
SERIAL = Column(
    label=_("Serial number"),
    headings="serial number, serial, serial no, S/N, número de serie, serie",
    hint=_("Optional. A later import finds the unit by it, even under a new name."),
)
INSTALLED_ON = Column(
    label=_("Installed on"),
    headings="installed on, installed, install date, installation date, "
    "date installed, fecha de instalación, instalación, instalado",
    hint=_("Optional. A date such as 2024-03-31."),
)
WARRANTY_ENDS_ON = Column(
    label=_("Warranty ends on"),
    headings="warranty ends on, warranty ends, warranty end, warranty end date, "
    "warranty, warranty until, warranty expiry, warranty expires, "
    "warranty expiration, warranty expiration date, "
    "fin de la garantía, fin de garantía, garantía, garantía hasta",
    hint=_("Optional. The last day of cover, such as 2027-03-31."),
)
REPLACEMENT_COST = Column(
    label=_("Replacement cost"),
    headings="replacement cost, replacement value, replacement price, "
    "costo de reemplazo, costo de reposición",
    hint=_("Optional. The price of a new one, such as 3000.00."),
)

COLUMNS = (
    LABEL,
    CATEGORY,
    AREA,
    MAKE,
    MODEL,
    SERIAL,
    INSTALLED_ON,
    WARRANTY_ENDS_ON,
    REPLACEMENT_COST,
)
