from datetime import datetime

import time_machine


def travel_to(time: datetime) -> time_machine.travel:
    """Return a context in which the clock starts at `time`."""
    # Given a datetime, time_machine would also change the process's time zone.
    return time_machine.travel(time.timestamp())
