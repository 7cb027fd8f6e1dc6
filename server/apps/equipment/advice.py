"""Advises replacement past half the service life and half the replacement cost."""

from dataclasses import dataclass
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django.db.models import Sum

from apps.common.money import ZERO
from apps.jobs.callbacks import is_routine_job
from apps.jobs.enums import QuoteStatus
from apps.jobs.models import Job
from apps.jobs.selectors import IS_COMPLETED_REPAIR
from apps.organisations.models import Equipment

REPAIR_COST_PERIOD = relativedelta(months=12)


@dataclass(frozen=True)
class ReplacementAdvice:
    age_years: int
    service_life_years: int
    # The repair invoices that were approved in REPAIR_COST_PERIOD.
    repair_total: Decimal
    quote_total: Decimal
    replacement_cost: Decimal

    @property
    def total(self) -> Decimal:
        return self.repair_total + self.quote_total

    @property
    def cost_fraction(self) -> Decimal:
        return self.total / self.replacement_cost


def get_replacement_advice(
    equipment: Equipment, *, quote_total: Decimal = ZERO
) -> ReplacementAdvice | None:
    """Return advice for `equipment`, or None if the rule fails or lacks an input."""
    service_life_years = equipment.category.service_life_years
    if not (
        service_life_years and equipment.installed_on and equipment.replacement_cost
    ):
        return None
    today = equipment.location.get_local_date()
    half_service_life = relativedelta(months=service_life_years * 6)
    if today <= equipment.installed_on + half_service_life:
        return None

    repairs = equipment.jobs.filter(
        IS_COMPLETED_REPAIR, spent_on__gt=today - REPAIR_COST_PERIOD
    )
    advice = ReplacementAdvice(
        age_years=relativedelta(today, equipment.installed_on).years,
        service_life_years=service_life_years,
        repair_total=repairs.aggregate(total=Sum("amount", default=ZERO))["total"],
        quote_total=quote_total,
        replacement_cost=equipment.replacement_cost,
    )
    return advice if advice.total > equipment.replacement_cost / 2 else None


def get_quote_advice(*, job: Job, equipment: Equipment) -> ReplacementAdvice | None:
    """Return the advice for the repair quote that awaits a decision on `job`."""
    quote = job.quotes.filter(status=QuoteStatus.PENDING).first()
    if quote is None or is_routine_job(job):
        return None
    return get_replacement_advice(equipment, quote_total=quote.total)
