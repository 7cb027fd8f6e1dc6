from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("common", "0001_initial")]

    # The `job_search` index needs the extension's operator class.
    run_before = [("jobs", "0008_query_indexes")]

    operations = [TrigramExtension()]
