from django.utils.translation import gettext_lazy as _

from apps.imports.spreadsheets.columns import Column

LABEL = Column(
    label=_("Name"),
    headings="equipment name, asset name, unit name, item name, nombre del equipo, "
    "nombre del activo, label, equipment, asset, unit, item, equipo, activo, "
    "etiqueta, equipment description, asset description, description, "
    "descripción",
    hint=_("What your staff call the unit, such as Left fryer."),
    is_required=True,
)
CATEGORY = Column(
    label=_("Category"),
    headings="equipment category, asset category, service category, category name, "
    "equipment type, asset type, asset types, tipo de equipo, tipo de activo, "
    "service type, service, servicio, type, types, tipo, asset class, trade",
    hint=_("The service that repairs it, from the Services sheet."),
    is_required=True,
)
AREA = Column(
    label=_("Area"),
    headings="area name, room, station, zone, zona, sub-location, location in store, "
    "location, location name, ubicación",
    hint=_("Optional. Where it stands, such as Hot line."),
)
MAKE = Column(
    label=_("Make"),
    headings="manufacturer, manufacturer name, brand, brand name, mfr, mfg, fabricante",
    hint=_("Optional. The maker's name."),
)
MODEL = Column(
    label=_("Model"),
    headings="model number, model no, model num, número de modelo, no. de modelo, "
    "model name, asset model",
    hint=_("Optional. From the unit's data plate."),
)
SERIAL = Column(
    label=_("Serial number"),
    headings="serial, serial no, serial num, serial nbr, S/N, asset serial number, "
    "manufacturer serial number, no. de serie, núm. de serie, n.º de serie, "
    "serie",
    hint=_("Optional. A later import finds the unit by it, even under a new name."),
)
INSTALLED_ON = Column(
    label=_("Installed on"),
    headings="installation date, install date, installed date, date installed, date of "
    "installation, installed, fecha de instalación, instalación, instalado, "
    "in service date, placed in service, placed in service date, date placed "
    "in service, date in service, commissioning date, fecha de puesta en "
    "marcha",
    hint=_("Optional. A date such as 2024-03-31."),
)
WARRANTY_ENDS_ON = Column(
    label=_("Warranty ends on"),
    headings="warranty end date, warranty expiry date, warranty expiration date, "
    "warranty exp date, warranty expires on, warranty ends, warranty end, "
    "warranty until, warranty through, warranty valid until, warranty expiry, "
    "warranty expires, warranty expiration, warranty exp, end of warranty, "
    "fin de la garantía, fin de garantía, garantía hasta, vencimiento de "
    "garantía, vencimiento de la garantía, fecha de vencimiento de la "
    "garantía, warranty date, warranty, garantía",
    hint=_("Optional. The last day of cover, such as 2027-03-31."),
)
REPLACEMENT_COST = Column(
    label=_("Replacement cost"),
    headings="replacement value, replacement price, estimated replacement cost, cost "
    "to replace, costo de reemplazo, costo de reposición, valor de reposición",
    hint=_("Optional. The price of a new one, such as 3000.00."),
)

COLUMNS_BY_FIELD = {
    "label": LABEL,
    "category": CATEGORY,
    "area": AREA,
    "make": MAKE,
    "model": MODEL,
    "serial": SERIAL,
    "installed_on": INSTALLED_ON,
    "warranty_ends_on": WARRANTY_ENDS_ON,
    "replacement_cost": REPLACEMENT_COST,
}
COLUMNS = tuple(COLUMNS_BY_FIELD.values())
