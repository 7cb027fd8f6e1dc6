import pytest
from django.core.management import CommandError, call_command

from apps.accounts.tests.calls import EMAIL, accept_invite

pytestmark = pytest.mark.django_db


def test_command_prints_a_code_for_the_first_coordinator(capsys):
    call_command("invite_coordinator", EMAIL.upper())

    code = capsys.readouterr().out.split()[-1]
    assert accept_invite(code).json()["user"]["role"] == "coordinator"


def test_command_rejects_an_invalid_address():
    with pytest.raises(CommandError, match="not a valid address"):
        call_command("invite_coordinator", "ana")
