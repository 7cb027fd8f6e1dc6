from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import ValidationError

from apps.accounts.services.invites import invite_coordinator
from apps.common.errors import ApiError
from apps.common.fields import EmailInputField


class Command(BaseCommand):
    help = "E-mail a coordinator invite and print its code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            invite, code = invite_coordinator(
                email=EmailInputField().run_validation(email)
            )
        except ValidationError as error:
            raise CommandError(f"email is not a valid address: {email!r}") from error
        except ApiError as error:
            raise CommandError(error.message) from error
        self.stdout.write(f"Invite code for {invite.email}: {code}")
