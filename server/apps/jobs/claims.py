from apps.accounts.models import User
from apps.jobs.enums import DispatchHoldReason
from apps.jobs.models import Job


def set_claim(job: Job, coordinator: User | None) -> None:
    """Hold the locked `job` for `coordinator`, or with None clear its claim and hold.

    The caller saves `job`. The next dispatch run recomputes any other hold.
    """
    job.claimed_by = coordinator
    job.dispatch_hold_reason = DispatchHoldReason.CLAIMED if coordinator else None
