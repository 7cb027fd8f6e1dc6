from django.contrib.auth.hashers import Argon2PasswordHasher


class PasswordHasher(Argon2PasswordHasher):
    """Argon2id with OWASP's parameters.

    Django's defaults use 100 MB per hash, or 1 GB for ten concurrent sign-ins.
    """

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
