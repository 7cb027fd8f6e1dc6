from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("vendors", "0004_unread_emails_and_vendor_warnings")]

    operations = [
        migrations.AddField(
            "vendor", "payment_terms_days", models.PositiveSmallIntegerField(default=30)
        ),
        migrations.AddField(
            "vendor", "billing_address", models.TextField(blank=True, default="")
        ),
        migrations.AddField(
            "vendor", "tax_id", models.CharField(blank=True, default="", max_length=40)
        ),
    ]
