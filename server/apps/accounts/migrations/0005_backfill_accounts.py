from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def backfill_accounts(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    users = apps.get_model("accounts", "User").objects
    users.update(is_email_verified=True)

    # These senders were demoted after inviting.
    invites = apps.get_model("accounts", "Invite").objects
    invites.filter(sent_by__role="requester", used_at=None).delete()

    organisations = apps.get_model("organisations", "Organisation").objects
    organisations.exclude(members__is_active=True).update(
        is_closed=True, is_card_removal_pending=True
    )


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0004_email_verification"),
        ("organisations", "0003_suspension_and_closing"),
    ]

    operations = [migrations.RunPython(backfill_accounts, migrations.RunPython.noop)]
