"""The inputs of the tailoring rules for one location."""

from collections import Counter
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from apps.jobs.enums import JobStatus
from apps.jobs.selectors import IS_COMPLETED_REPAIR
from apps.maintenance.enums import WaterHardness
from apps.maintenance.history import get_last_service_dates
from apps.maintenance.intervals import DAYS_PER_YEAR, RULE_CATEGORY_SLUGS
from apps.maintenance.models import KitchenProfile
from apps.maintenance.selectors import find_kitchen_profile
from apps.organisations.models import Equipment, Location

BLOCKAGE_CATEGORY_SLUG = "drain-clearing"
# This many faults in 12 months are treated as a pattern.
REPEAT_FAULT_COUNT = 2


@dataclass(frozen=True)
class EquipmentFacts:
    equipment: Equipment
    # 0 when the installation date is unknown.
    age_years: int
    # In the last 12 months.
    repair_count: int

    @property
    def has_repeat_repairs(self) -> bool:
        return self.repair_count >= REPEAT_FAULT_COUNT

    @property
    def is_past_half_life(self) -> bool:
        life_years = self.equipment.category.service_life_years
        return life_years is not None and 2 * self.age_years >= life_years

    @property
    def is_worn(self) -> bool:
        return self.has_repeat_repairs or self.is_past_half_life


@dataclass(frozen=True)
class KitchenFacts:
    profile: KitchenProfile | None
    equipment_list: list[EquipmentFacts]
    # In the last 12 months.
    blockage_count: int
    # By category slug.
    last_service_dates: dict[str, date]

    @property
    def has_hard_water(self) -> bool:
        return bool(self.profile and self.profile.water_hardness == WaterHardness.HARD)

    def find_equipment_by_slug(
        self, category_slugs: Collection[str]
    ) -> EquipmentFacts | None:
        return _find_most_worn_equipment(
            equipment_facts
            for equipment_facts in self.equipment_list
            if equipment_facts.equipment.category.slug in category_slugs
        )

    def find_equipment_by_group(self, group: str) -> EquipmentFacts | None:
        return _find_most_worn_equipment(
            equipment_facts
            for equipment_facts in self.equipment_list
            if equipment_facts.equipment.category.group == group
        )


def load_kitchen_facts(location: Location) -> KitchenFacts:
    today = location.get_local_date()
    year_ago = timezone.now() - timedelta(days=DAYS_PER_YEAR)
    repairs = location.jobs.filter(IS_COMPLETED_REPAIR, completed_at__gte=year_ago)
    repair_counts = Counter(repairs.values_list("equipment_id", flat=True))
    blockages = location.jobs.filter(
        category__slug=BLOCKAGE_CATEGORY_SLUG, created_at__gte=year_ago, plan=None
    ).exclude(status=JobStatus.CANCELLED)
    equipment_in_use = location.equipment.filter(is_archived=False).select_related(
        "category"
    )
    last_service_dates = get_last_service_dates([location], RULE_CATEGORY_SLUGS)
    return KitchenFacts(
        profile=find_kitchen_profile(location),
        equipment_list=[
            EquipmentFacts(
                equipment=equipment,
                age_years=relativedelta(today, equipment.installed_on or today).years,
                repair_count=repair_counts[equipment.id],
            )
            for equipment in equipment_in_use.order_by("label", "id")
        ],
        blockage_count=blockages.count(),
        last_service_dates=last_service_dates[location.id],
    )


def _find_most_worn_equipment(
    equipment_list: Iterable[EquipmentFacts],
) -> EquipmentFacts | None:
    return max(
        equipment_list,
        key=lambda equipment_facts: (
            equipment_facts.is_worn,
            equipment_facts.repair_count,
            equipment_facts.age_years,
        ),
        default=None,
    )
