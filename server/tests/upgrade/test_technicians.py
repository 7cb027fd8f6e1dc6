"""The jobs and visits of 1.0.0 have no technician."""

from apps.accounts.models import User
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import TechnicianFactory
from tests.upgrade.release import JOB_IDS, get_job, get_json, post_job_action


def test_finished_visit_keeps_its_report_and_names_nobody():
    visit = next(
        row for row in get_job("paidByCard")["appointments"] if row["finishedAt"]
    )

    assert visit["workNote"]
    assert (visit["technicianId"], visit["technicianName"]) == (None, None)


def test_booked_visit_can_be_given_to_a_new_technician():
    office_user = User.objects.get(id=get_json("vendor", "/me")["id"])
    technician = TechnicianFactory(vendor=office_user.vendor)

    post_job_action("vendor", "scheduled", "technician", {"userId": technician.id})

    visits = create_client(technician).get("/visits").json()["results"]
    assert [visit["jobId"] for visit in visits] == [JOB_IDS["scheduled"]]
