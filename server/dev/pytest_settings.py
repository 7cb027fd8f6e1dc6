import os

from dev.settings import *
from dev.settings import DATABASES

# The process ID keeps concurrent test runs in separate databases.
DATABASES["default"]["TEST"] = {"NAME": f"test_pilotlight_{os.getpid()}"}

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
