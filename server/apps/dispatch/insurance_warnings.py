from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.common.access import Ownership
from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.notifications.models import Notification
from apps.notifications.services import send_notification
from apps.vendors.models import Vendor

WARNING_PERIOD = timedelta(days=30)


def send_insurance_warnings() -> None:
    """Warn the coordinators once of each expiry date within WARNING_PERIOD."""
    for vendor_id in _get_vendors_to_report().values_list("id", flat=True):
        with isolate_failure("Insurance warning failed for vendor %s", vendor_id):
            _send_insurance_warning(vendor_id)


def _get_vendors_to_report() -> QuerySet[Vendor]:
    return Vendor.objects.filter(
        active=True, insurance_expires_on__lte=timezone.localdate() + WARNING_PERIOD
    ).exclude(warned_insurance_expires_on=F("insurance_expires_on"))


@transaction.atomic
def _send_insurance_warning(vendor_id: UUID) -> None:
    vendors = _get_vendors_to_report().select_for_update(no_key=True)
    vendor = vendors.filter(id=vendor_id).first()
    if vendor is None:
        return
    save_changes(vendor, {"warned_insurance_expires_on": vendor.insurance_expires_on})
    send_notification(
        notification=Notification(
            kind="insurance_expiring", vendor=vendor, due_on=vendor.insurance_expires_on
        ),
        ownership=Ownership(organisation_id=None),
        list_email_details=lambda _role: [
            _("After that day the rules send it no jobs. Ask for its new certificate.")
        ],
    )
