from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0003_unread_emails_and_vendor_warnings")]

    operations = [
        migrations.AddField(
            "notification", "invoice_number", models.TextField(blank=True, default="")
        )
    ]
