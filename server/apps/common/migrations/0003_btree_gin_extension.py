from django.contrib.postgres.operations import BtreeGinExtension
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("common", "0002_trigram_extension")]

    # The `job_search` index needs the extension's operator class.
    run_before = [("jobs", "0009_search_by_company")]

    operations = [BtreeGinExtension()]
