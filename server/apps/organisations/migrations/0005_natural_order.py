from django.contrib.postgres.operations import CreateCollation
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("organisations", "0004_emergencies")]

    operations = [
        CreateCollation("natural_order", provider="icu", locale="und-u-kn"),
        migrations.AlterField(
            model_name="equipment",
            name="label",
            field=models.CharField(db_collation="natural_order", max_length=120),
        ),
        migrations.AlterField(
            model_name="location",
            name="name",
            field=models.CharField(db_collation="natural_order", max_length=120),
        ),
    ]
