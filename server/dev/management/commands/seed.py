from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone, translation

from apps.accounts.models import User
from dev.seed.clock import travel_to
from dev.seed.jobs import seed_jobs
from dev.seed.maintenance import seed_maintenance
from dev.seed.notifications import clean_up_notifications
from dev.seed.organisations import (
    seed_change_log,
    seed_equipment,
    seed_invites,
    seed_organisations,
)
from dev.seed.users import seed_coordinators
from dev.seed.vendors import seed_vendors

ACCOUNT_AGE = timedelta(days=600)


class Command(BaseCommand):
    help = "Fill a database that has no users yet with sample data."

    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            return
        self.stdout.write("Creating sample data…")
        with transaction.atomic(), translation.override(settings.LANGUAGE_CODE):
            with travel_to(timezone.now() - ACCOUNT_AGE):
                seed_coordinators()
                seed_vendors()
                seed_organisations()
            seed_invites()
            seed_change_log()
            seed_equipment()
            seed_jobs()
            seed_maintenance()
            clean_up_notifications()
