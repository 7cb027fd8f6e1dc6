from django.utils.translation import gettext_lazy as _

from apps.imports.spreadsheets.columns import Column

NAME = Column(
    label=_("Location name"),
    headings="store name, site name, branch name, unit name, restaurant name, nombre "
    "de la sucursal, nombre de la tienda, nombre del restaurante, name, nombre, "
    "location, restaurant, site, branch, venue, store, local, sucursal, "
    "restaurante, tienda, sede, location number, store number, store no",
    hint=_("What your team calls it. A later import finds the location by it."),
    is_required=True,
)
STREET = Column(
    label=_("Street address"),
    headings="street address 1, address line 1, address 1, street, address, full "
    "address, physical address, store address, location address, site address, "
    "restaurant address, addr, dirección, domicilio, calle",
    hint=_("The number and street, such as 210 Canal Street."),
    is_required=True,
)
SUITE = Column(
    label=_("Suite"),
    headings="street address 2, address line 2, address 2, suite number, suite/unit, "
    "ste, dirección 2, número interior",
    hint=_("Optional. Added to the street address."),
)
# A row needs CITY and POSTCODE, but STREET may hold the whole address.
CITY = Column(
    label=_("City"),
    headings="town, city/town, city/state/zip, city/st/zip, locality, suburb, "
    "localidad, municipio, población",
    hint=_("The city or town."),
)
STATE = Column(
    label=_("State"),
    headings="state code, st, state/province, province, provincia",
    hint=_("Optional. Two letters, such as NY. Only used to check the ZIP code."),
)
POSTCODE = Column(
    label=_("ZIP code"),
    headings="zip, zip/postal code, zip or postal code, zip/postal, zip+4, postal "
    "code, postcode, postal, C.P.",
    hint=_("The ZIP or postal code."),
)
TIMEZONE = Column(
    label=_("Time zone"),
    headings="tz, huso horario",
    hint=_("Optional, such as Eastern. Leave it empty to take it from the address."),
)
PHONE = Column(
    label=_("Phone"),
    headings="store phone, location phone, restaurant phone, site phone, main phone, "
    "phone number, phone no, telephone, tel, contact phone, número de teléfono",
    hint=_("Optional. The number that a vendor calls."),
)
# "Notes" is not a heading here, since vendors would read a sheet's internal notes.
ACCESS_NOTES = Column(
    label=_("Access notes"),
    headings="access instructions, entry instructions, vendor instructions, vendor "
    "access, access, instrucciones de acceso, acceso",
    hint=_("Optional. For vendors: which door, where to park, who to ask for."),
)

COLUMNS = (NAME, STREET, SUITE, CITY, STATE, POSTCODE, TIMEZONE, PHONE, ACCESS_NOTES)
COLUMNS_BY_FIELD = {
    "name": NAME,
    "street": STREET,
    "city": CITY,
    "postcode": POSTCODE,
    "timezone": TIMEZONE,
    "phone": PHONE,
    "access_notes": ACCESS_NOTES,
}
