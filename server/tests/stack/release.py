import shutil

from django.conf import settings

RELEASE_DIRECTORIES = ("apps", "config")
RELEASE_FILES = ("manage.py", "poetry.lock", "poetry.toml", "pyproject.toml")


def copy_release(output_directory):
    """Copy the server to `output_directory`, without development code and tests."""
    for name in RELEASE_DIRECTORIES:
        shutil.copytree(
            settings.SERVER_DIRECTORY / name,
            output_directory / name,
            ignore=shutil.ignore_patterns("tests"),
        )
    for name in RELEASE_FILES:
        shutil.copy(settings.SERVER_DIRECTORY / name, output_directory)
    return output_directory
