import pytest
from django.test import override_settings


@pytest.fixture(autouse=True, scope="session")
def isolate_data_directory(tmp_path_factory):
    """Keep the fake gateway's test records apart from the development ones."""
    with override_settings(DATA_DIRECTORY=tmp_path_factory.mktemp("data")):
        yield
