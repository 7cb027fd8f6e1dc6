from django.db.models import DateField, F, Func
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast


def build_local_date(instant: Combinable) -> Cast:
    """Return a Job expression for the date of `instant` at the job's location."""
    return Cast(
        Func(F("location__timezone"), instant, function="timezone"), DateField()
    )
