from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("mail", "0002_delivery_order_and_bounces")]

    operations = [
        migrations.AddField(
            "queuedemail", name, models.TextField(blank=True, db_default="", default="")
        )
        for name in ("digest_subject", "digest_line")
    ]
