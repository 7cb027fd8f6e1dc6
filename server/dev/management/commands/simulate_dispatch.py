from random import Random
from statistics import mean
from typing import Any

from django.core.management import BaseCommand

from benchmarks.data.databases import drop_databases, migrate_database
from benchmarks.simulation.assumptions import JOB_COUNT
from benchmarks.simulation.day import simulate_day
from dev.seed.users import seed_coordinators
from dev.seed.vendors import seed_vendors

DATABASE_NAME = "pilotlight_benchmark_simulation"
DAY_COUNT = 10


class Command(BaseCommand):
    help = "Count the jobs of a simulated day that need a coordinator."

    def handle(self, *args: Any, **options: Any) -> None:
        migrate_database(DATABASE_NAME)
        try:
            seed_coordinators()
            seed_vendors()
            held_counts = [self._report_day(seed) for seed in range(DAY_COUNT)]
        finally:
            drop_databases(DATABASE_NAME)
        self.stdout.write(f"Mean: {mean(held_counts):.1f} of {JOB_COUNT}")

    def _report_day(self, seed: int) -> int:
        counts = simulate_day(Random(seed))
        self.stdout.write(
            f"Seed {seed}: {counts.total()} of {JOB_COUNT} {dict(counts)}"
        )
        return counts.total()
