from django.db import migrations

# A quote has the `created_at` of the event that records its submission.
MARK_EVENTS = """
UPDATE jobs_jobevent AS event SET is_repair_quote = true
FROM jobs_quote AS quote JOIN jobs_quote AS base ON base.id = quote.base_quote_id
WHERE base.call_out_appointment_id IS NOT NULL
    AND event.job_id = quote.job_id
    AND event.created_at = quote.created_at
    AND event.kind = 'change_order_submitted'
"""

MARK_JOBS = """
UPDATE jobs_job AS job SET is_repair_quote_pending = true
FROM jobs_quote AS quote JOIN jobs_quote AS base ON base.id = quote.base_quote_id
WHERE base.call_out_appointment_id IS NOT NULL
    AND job.id = quote.job_id
    AND quote.status = 'pending'
"""


class Migration(migrations.Migration):
    dependencies = [("jobs", "0021_labour_tax_and_repair_quotes")]

    operations = [migrations.RunSQL([MARK_EVENTS, MARK_JOBS], migrations.RunSQL.noop)]
