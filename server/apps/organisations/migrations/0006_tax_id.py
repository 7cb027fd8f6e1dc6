from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("organisations", "0005_natural_order")]

    operations = [
        migrations.AddField(
            "organisation",
            "tax_id",
            models.CharField(blank=True, default="", max_length=40),
        )
    ]
