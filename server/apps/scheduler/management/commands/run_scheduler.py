from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.scheduler import steps


class Command(BaseCommand):
    help = "Run all scheduled work once, at any hour."

    def handle(self, *args: Any, **options: Any) -> None:
        if failed_names := steps.run_steps(steps.ALL_STEPS):
            raise CommandError(f"Scheduler steps failed: {', '.join(failed_names)}")
