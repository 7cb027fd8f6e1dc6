from zoneinfo import ZoneInfo

from django.db import models

from apps.jobs.models.job import Job
from apps.vendors.models import Vendor


class InvoiceSnapshot(models.Model):
    """What an invoice prints from other records, as it was at issue."""

    vendor_name = models.TextField(default="")
    vendor_address = models.TextField(default="")
    vendor_tax_id = models.TextField(default="")
    vendor_phone = models.TextField(default="")
    payment_instructions = models.TextField(default="")
    organisation_name = models.TextField(default="")
    organisation_tax_id = models.TextField(default="")
    location_name = models.TextField(default="")
    location_address = models.TextField(default="")
    timezone = models.TextField(default="")
    equipment_label = models.TextField(default="")

    class Meta:
        abstract = True

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def set_snapshot(self, job: Job, vendor: Vendor) -> None:
        location = job.location
        self.vendor_name = vendor.name
        self.vendor_address = vendor.billing_address
        self.vendor_tax_id = vendor.tax_id
        self.vendor_phone = vendor.phone
        self.payment_instructions = vendor.payment_instructions
        self.organisation_name = job.organisation.name
        self.organisation_tax_id = job.organisation.tax_id
        self.location_name = location.name
        self.location_address = (
            f"{location.street}\n{location.city} {location.postcode}"
        )
        self.timezone = location.timezone
        self.equipment_label = job.equipment.label if job.equipment else ""
