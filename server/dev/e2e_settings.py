"""Settings of the server that Jest and Playwright start."""

from dev.settings import *
from dev.settings import PASSWORD_HASHERS

# New passwords get the fast hash. The release dump has production hashes.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher", *PASSWORD_HASHERS]
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
MAX_SCHEDULER_AGE = None
