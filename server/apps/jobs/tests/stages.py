"""Every status, and each state within a status that allows different actions."""

from datetime import timedelta

from apps.jobs.tests.scenario import JobScenario

# Maps a stage to its status, the stage before it and the step between the two.
STAGES = {
    "submitted": ("submitted", None, None),
    "unaccepted": ("assigned", "submitted", JobScenario.assign_vendor),
    "deadline_passed": ("assigned", "unaccepted", timedelta(hours=5)),
    "accepted": ("assigned", "unaccepted", JobScenario.accept_assignment),
    "quoted": ("quoted", "accepted", JobScenario.submit_quote),
    "approved": ("quote_approved", "quoted", JobScenario.approve_quote),
    "approved_requoted": ("quote_approved", "approved", JobScenario.submit_quote),
    "offered": ("quote_approved", "approved", JobScenario.propose_slots),
    "booked": ("scheduled", "offered", JobScenario.confirm_slot),
    "booked_reoffered": ("scheduled", "booked", JobScenario.propose_slots),
    "overdue": ("scheduled", "booked", timedelta(hours=5)),
    "on_site": ("in_progress", "booked", JobScenario.start_visit),
    "on_site_requoted": ("in_progress", "on_site", JobScenario.submit_quote),
    "return_needed": (
        "in_progress",
        "on_site",
        lambda scenario: scenario.finish_visit(is_work_finished=False),
    ),
    "return_offered": ("in_progress", "return_needed", JobScenario.propose_slots),
    "return_booked": ("in_progress", "return_offered", JobScenario.confirm_slot),
    "return_overdue": ("in_progress", "return_booked", timedelta(hours=5)),
    "work_finished": ("in_progress", "on_site", JobScenario.finish_visit),
    "completed": ("completed", "work_finished", JobScenario.confirm_completion),
    "invoiced": ("invoiced", "completed", JobScenario.submit_invoice),
    "disputed": ("disputed", "invoiced", JobScenario.dispute_invoice),
    "payable": ("invoice_approved", "invoiced", JobScenario.approve_invoice),
    "payment_sent": ("invoice_approved", "payable", JobScenario.send_payment_notice),
    "paid": ("paid", "payable", JobScenario.pay_invoice),
    "cancelled": ("cancelled", "accepted", JobScenario.cancel_job),
}


def get_stages(*statuses):
    return [stage for stage, (status, *_) in STAGES.items() if status in statuses]


def create_scenario_at(stage, mock_clock):
    _, previous_stage, step = STAGES[stage]
    if previous_stage is None:
        return JobScenario()
    scenario = create_scenario_at(previous_stage, mock_clock)
    if isinstance(step, timedelta):
        mock_clock.shift(step)
        return scenario
    return step(scenario)
