import json
from functools import cache
from typing import Any

from django.conf import settings
from django.contrib.auth.hashers import make_password

from apps.accounts.models import User
from apps.common.roles import Role, get_default_access_level

LOGINS_PATH = settings.SERVER_DIRECTORY.parent / "dev" / "accounts.json"
# Keyed by access level if the login names one, and otherwise by role.
LOGINS = {
    login.get("accessLevel", login["role"]): login
    for login in json.loads(LOGINS_PATH.read_bytes())
}


def get_login_email(login_name: str) -> str:
    return LOGINS[login_name]["email"]


def get_login_user(login_name: str) -> User:
    return User.objects.get(email=get_login_email(login_name))


def create_user(
    *, role: str, access_level: str = "", email: str = "", **details: Any
) -> User:
    """Create a user with the matching login's password, and by default its address.

    Accepting an invite for each user would spend most of the time on hashing.
    """
    login = LOGINS[access_level or role]
    return User.objects.create(
        role=role,
        access_level=access_level or get_default_access_level(role),
        email=email or login["email"],
        is_email_verified=True,
        password=_hash_password(login["password"]),
        **details,
    )


def seed_coordinators() -> None:
    create_user(role=Role.COORDINATOR, name="Priya Shah", phone="+1 212 555 0100")
    create_user(
        role=Role.COORDINATOR, name="Owen Gallagher", email="owen@pilotlight.example"
    )


@cache
def _hash_password(password: str) -> str:
    return make_password(password)
