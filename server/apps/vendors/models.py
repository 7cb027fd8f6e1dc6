from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.catalog.models import ServiceCategory
from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel

MAX_POSTCODE_COUNT = 2000
DEFAULT_PAYMENT_TERMS_DAYS = 30


class Vendor(BaseModel):
    name = models.CharField(max_length=120)
    # `normalize_text(name)`, for search, sorting and matching imported rows.
    normalized_name = models.TextField(db_index=True, default="")
    categories = models.ManyToManyField(ServiceCategory, related_name="+")
    service_area_postcodes = ArrayField(models.CharField(max_length=12), default=list)
    phone = models.CharField(max_length=30, blank=True)
    dispatch_email = models.EmailField(blank=True)
    payment_instructions = models.TextField(blank=True)
    payment_terms_days = models.PositiveSmallIntegerField(
        default=DEFAULT_PAYMENT_TERMS_DAYS
    )
    billing_address = models.TextField(blank=True, default="")
    tax_id = models.CharField(max_length=40, blank=True, default="")
    active = models.BooleanField(default=True)
    accepts_emergencies = models.BooleanField(default=True, db_default=True)
    # The last day of absence.
    unavailable_until = models.DateField(null=True)
    # The last insured day. Null is unknown, which does not count as expired.
    insurance_expires_on = models.DateField(null=True)
    # The latest `insurance_expires_on` that the coordinators were warned of.
    warned_insurance_expires_on = models.DateField(null=True)

    # Counters that job actions increment, so that matching reads no job history.
    rating_sum = models.PositiveIntegerField(default=0)
    rating_count = models.PositiveIntegerField(default=0)
    accepted_count = models.PositiveIntegerField(default=0)
    unaccepted_count = models.PositiveIntegerField(default=0)
    acceptance_seconds_sum = models.PositiveBigIntegerField(default=0)

    # A restaurant sees a vendor only through its own jobs.
    access_paths = AccessPaths(vendor="id")
    objects = RestrictedQuerySet.as_manager()

    @property
    def rating(self) -> float:
        return calculate_rating(self.rating_sum, self.rating_count)


def calculate_rating(rating_sum: int, rating_count: int) -> float:
    """Return `rating_sum / rating_count`, or 0 before the first rating."""
    return round(rating_sum / rating_count, 1) if rating_count else 0


class Rates(models.Model):
    hourly_rate = models.DecimalField(max_digits=12, decimal_places=2)
    after_hours_rate = models.DecimalField(max_digits=12, decimal_places=2)
    trip_fee = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)

    class Meta:
        abstract = True


class RateCard(BaseModel, Rates):
    vendor = models.ForeignKey(Vendor, models.CASCADE, related_name="rate_cards")
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")

    access_paths = AccessPaths(vendor="vendor")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["vendor", "category", "currency"], name="rate_card_unique"
            )
        ]
