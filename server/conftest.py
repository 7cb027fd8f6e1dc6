import pytest
from django.db import connection
from django.db.models.signals import post_migrate
from django.test import override_settings
from django.utils import translation

from apps.catalog.models import ServiceCategory
from apps.common import publishing


@pytest.fixture(autouse=True, scope="session")
def isolate_data_directory(tmp_path_factory):
    """Take DATA_DIRECTORY from `tmp_path_factory`, apart from development data."""
    with override_settings(DATA_DIRECTORY=tmp_path_factory.mktemp("data")):
        yield


@pytest.fixture(autouse=True)
def reset_language():
    """A request in Spanish leaves its language active on the test's thread."""
    yield
    translation.deactivate()


@pytest.fixture(autouse=True)
def reset_circuit_breaker(monkeypatch):
    monkeypatch.setattr(publishing, "_circuit_breaker", publishing.CircuitBreaker())


def disable_autovacuum():
    """Autovacuum records a table of uncommitted rows as empty, which ruins plans."""
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'ALTER TABLE "{table}" SET (autovacuum_enabled = false)')


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Extend `django_db_setup` to restore the catalog after each database flush."""
    with django_db_blocker.unblock():
        disable_autovacuum()
        categories = list(ServiceCategory.objects.all())

    def restore_categories(**kwargs):
        ServiceCategory.objects.bulk_create(categories, ignore_conflicts=True)

    post_migrate.connect(
        restore_categories, sender=ServiceCategory._meta.app_config, weak=False
    )
