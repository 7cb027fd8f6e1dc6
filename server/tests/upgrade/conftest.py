"""Every test runs on the migrated dump, at the dump's time, and is rolled back."""

import uuid

import pytest
import time_machine
from django.db import connection
from django.test import override_settings

from config.settings.base import PASSWORD_HASHERS
from dev.databases import connect_to_server, drop_database, switch_database
from dev.release_dump import read_dump_time, restore_and_migrate

FILE_STORAGE = {"BACKEND": "django.core.files.storage.FileSystemStorage"}

# Two equal plans, at the archived location so that no recorded response lists them.
DUPLICATE_PLANS_SQL = """
    INSERT INTO public.maintenance_maintenanceplan
    SELECT
        gen_random_uuid(), plan.created_at, 'Duplicate', every_days, next_due, active,
        category_id, NULL, location.id, vendor_id
    FROM
        public.maintenance_maintenanceplan AS plan,
        public.organisations_location AS location,
        generate_series(1, 2)
    WHERE description = 'Pump the trap' AND is_archived
"""


@pytest.fixture(scope="package")
def release_environment(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("release")
    with (
        time_machine.travel(read_dump_time().timestamp(), tick=False),
        override_settings(
            DATA_DIRECTORY=data_directory,
            MEDIA_ROOT=data_directory / "media",
            PASSWORD_HASHERS=PASSWORD_HASHERS,
            STORAGES={"default": FILE_STORAGE},
        ),
    ):
        yield


@pytest.fixture(scope="package")
def upgraded_database(django_db_setup, django_db_blocker, release_environment):
    original_name = connection.settings_dict["NAME"]
    database_name = f"test_pilotlight_upgrade_{uuid.uuid4().hex}"
    with django_db_blocker.unblock():
        try:
            restore_and_migrate(database_name, extra_sql=DUPLICATE_PLANS_SQL)
            yield
        finally:
            switch_database(original_name)
            with connect_to_server() as server:
                drop_database(server, database_name)


@pytest.fixture(autouse=True)
def use_upgraded_database(upgraded_database, db):
    """`db` wraps the test in a transaction."""
