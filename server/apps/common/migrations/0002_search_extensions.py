from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("common", "0001_initial")]

    # The `job_search` index needs the extensions' operator classes.
    run_before = [("jobs", "0001_initial")]

    operations = [TrigramExtension(), BtreeGinExtension()]
