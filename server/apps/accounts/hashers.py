from django.contrib.auth.hashers import Argon2PasswordHasher


class PasswordHasher(Argon2PasswordHasher):
    """Argon2id with OWASP's parameters.

    Django's take 100 MB a hash, so ten concurrent sign-ins would take 1 GB.
    """

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
