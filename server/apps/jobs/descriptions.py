from django.utils.translation import gettext as _

from apps.catalog.models import ServiceCategory
from apps.common.translations import build_translations, translate_stored_text
from apps.jobs.models import Job


def describe_planned_job(category: ServiceCategory) -> str:
    return _("Planned maintenance: %(service)s") % {"service": category.name}


def translate_description(job: Job) -> str:
    """Return `job.description`, in the active language unless a user wrote it."""
    if job.plan_id is None:
        return job.description
    default_texts = build_translations(lambda: describe_planned_job(job.category))
    # Accepting a recommendation makes its title the plan's description.
    recommendations = job.location.recommendations.filter(plan=job.plan_id)
    titles = recommendations.values_list("titles", flat=True)
    return translate_stored_text(job.description, [default_texts, *titles])
