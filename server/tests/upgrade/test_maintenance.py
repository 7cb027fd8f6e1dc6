from django.core.management import call_command

from tests.upgrade.release import JOB_IDS, get_json


def test_edited_rule_interval_is_kept():
    rules = get_json("coordinator", "/maintenance-rules")["results"]

    assert {rule["key"]: rule["everyDays"] for rule in rules}["extinguishers"] == 300


def test_scheduler_does_not_repeat_plan_job():
    call_command("run_scheduler", verbosity=0)

    jobs = get_json("approver", "/jobs?isPlanned=true")["results"]
    assert [job["id"] for job in jobs] == [JOB_IDS["planned"]]
