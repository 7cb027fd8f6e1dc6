from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("vendors", "0001_initial"),
    ]

    operations = [
        migrations.RenameField(
            model_name="vendor",
            old_name="normalised_name",
            new_name="normalized_name",
        ),
    ]
