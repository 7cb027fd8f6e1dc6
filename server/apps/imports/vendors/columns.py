from django.utils.translation import gettext_lazy as _

from apps.imports.spreadsheets.columns import Column

NAME = Column(
    label=_("Vendor"),
    headings="vendor name, company name, business name, supplier name, provider name, "
    "nombre del proveedor, company, supplier, service provider, provider, "
    "contractor, empresa, name, nombre",
    hint=_("The company's name. Repeat it on another row to give other rates."),
    is_required=True,
)
CATEGORIES = Column(
    label=_("Services"),
    headings="service, services offered, service type, service category, servicio, "
    "trade, trades, category, categories, categoría, categorías",
    hint=_("Names from the Services sheet, separated by commas."),
    is_required=True,
)
POSTCODES = Column(
    label=_("ZIP codes"),
    headings="service area postcodes, service area ZIP codes, postcodes served, ZIP "
    "codes served, service area, zona de servicio, postal codes, "
    "ZIPs, postcodes, postcode, postal code, ZIP code, ZIP, código postal, CP",
    hint=_("The ZIP codes that the vendor serves, such as 10013, 10014, 07030."),
    is_required=True,
)
HOURLY_RATE = Column(
    label=_("Hourly rate"),
    headings="hourly, rate per hour, labour rate, labor rate, standard rate, regular "
    "rate, precio por hora, rate, tarifa",
    hint=_("Labor for one hour between 07:00 and 19:00, such as 110.00."),
    is_required=True,
)
AFTER_HOURS_RATE = Column(
    label=_("After-hours rate"),
    headings="after hours, hourly rate (after hours), rate (after hours), overtime "
    "rate, OT rate, overtime, tarifa fuera de horario, fuera de horario, "
    "tarifa nocturna",
    hint=_("Labor for one hour at other times, such as 165.00."),
    is_required=True,
)
TRIP_FEE = Column(
    label=_("Trip fee"),
    headings="trip charge, call-out fee, service call fee, travel fee, trip, cargo por "
    "traslado, traslado, cargo por visita, desplazamiento",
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
    headings="dispatch phone, phone number, phone no, business phone, main phone, "
    "telephone, tel",
    hint=_("Optional. The number that restaurants call, with its area code."),
)
DISPATCH_EMAIL = Column(
    label=_("Dispatch e-mail"),
    headings="correo de despacho, e-mail, e-mail address, correo electrónico, correo",
    hint=_("Optional. The invite and new jobs are sent here."),
)
PAYMENT_INSTRUCTIONS = Column(
    label=_("Payment instructions"),
    headings="payment instructions, payment details, instrucciones de pago",
    hint=_("Optional. How a restaurant pays by check or transfer."),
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
