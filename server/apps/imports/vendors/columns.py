from django.utils.translation import gettext_lazy as _

from apps.imports.spreadsheets.tables import Column

NAME = Column(
    label=_("Vendor"),
    headings="vendor, vendor name, name, company, company name, supplier, "
    "proveedor, nombre, nombre del proveedor, empresa",
    hint=_("The company's name. Repeat it on another row to give other rates."),
    is_required=True,
)
CATEGORIES = Column(
    label=_("Services"),
    headings="services, service, service type, service category, category, "
    "categories, trade, servicios, servicio, categoría, categorías",
    hint=_("Names from the Services sheet, separated by commas."),
    is_required=True,
)
POSTCODES = Column(
    label=_("Postcodes"),
    headings="postcodes, postcode, postal codes, postal code, ZIP codes, ZIP code, "
    "ZIPs, ZIP, service area, service area postcodes, "
    "códigos postales, código postal, CP, zona de servicio",
    hint=_("The postcodes that the vendor serves, such as 10013, 10014, 07030."),
    is_required=True,
)
HOURLY_RATE = Column(
    label=_("Hourly rate"),
    headings="hourly rate, hourly, rate, labour rate, labor rate, standard rate, "
    "tarifa por hora, tarifa, precio por hora",
    hint=_("Labour for one hour between 07:00 and 19:00, such as 110.00."),
    is_required=True,
)
AFTER_HOURS_RATE = Column(
    label=_("After-hours rate"),
    headings="after-hours rate, after hours, overtime rate, overtime, "
    "tarifa fuera de horario, fuera de horario, tarifa nocturna",
    hint=_("Labour for one hour at other times, such as 165.00."),
    is_required=True,
)
TRIP_FEE = Column(
    label=_("Trip fee"),
    headings="trip fee, trip charge, trip, call-out fee, travel fee, "
    "cargo por traslado, traslado, cargo por visita, desplazamiento",
    hint=_("The fee for each visit, such as 75.00. Enter 0 if there is none."),
    is_required=True,
)
CURRENCY = Column(
    label=_("Currency"),
    headings="currency, currency code, moneda, divisa",
    hint=_("Optional. A code such as USD. If empty, your country's currency."),
)
PHONE = Column(
    label=_("Phone"),
    headings="phone, phone number, telephone, tel, teléfono",
    hint=_("Optional. The number that restaurants call, with its area code."),
)
DISPATCH_EMAIL = Column(
    label=_("Dispatch e-mail"),
    headings="dispatch e-mail, e-mail, e-mail address, "
    "correo de despacho, correo, correo electrónico",
    hint=_("Optional. The invite and new jobs are sent here."),
)
PAYMENT_INSTRUCTIONS = Column(
    label=_("Payment instructions"),
    headings="payment instructions, payment details, instrucciones de pago",
    hint=_("Optional. How a restaurant pays by cheque or transfer."),
)

COLUMNS = (
    NAME,
    CATEGORIES,
    POSTCODES,
    HOURLY_RATE,
    AFTER_HOURS_RATE,
    TRIP_FEE,
    CURRENCY,
    PHONE,
    DISPATCH_EMAIL,
    PAYMENT_INSTRUCTIONS,
)
