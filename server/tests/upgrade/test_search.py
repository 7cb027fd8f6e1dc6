from apps.jobs.copied_columns import set_copied_columns
from apps.jobs.models import Job
from tests.upgrade.release import get_json


def test_job_search_text_is_rebuilt():
    jobs = list(Job.objects.all())
    migrated_texts = [job.search_text for job in jobs]

    for job in jobs:
        set_copied_columns(job)

    assert migrated_texts == [job.search_text for job in jobs]


def test_jobs_are_found_by_restaurant():
    jobs = get_json("coordinator", "/jobs?search=juniper")["results"]

    assert {job["organisationName"] for job in jobs} == {"Juniper Kitchen"}


def test_vendor_is_found_with_a_typographic_apostrophe():
    [vendor] = get_json("coordinator", "/vendors?search=O\u2019Brien")["results"]

    assert vendor["name"] == "O'Brien & Sons"


def test_organisation_is_found_by_name_and_address():
    path = "/organisations?search=\u201cPiñata\u201d+Higuera"
    [organisation] = get_json("coordinator", path)["results"]

    assert organisation["name"] == "Café La Piñata"
