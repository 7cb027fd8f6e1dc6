import os
from typing import Any

from celery import Celery, signals

from config.logs import current_request_id

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("pilotlight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces the LOGGING setting unless this signal has a receiver."""


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = current_request_id.get()


@signals.task_prerun.connect
def restore_request_id(task_id: str, task: Any, **kwargs: Any) -> None:
    """Log `task` under the ID of the request that sent it, or else under `task_id`."""
    current_request_id.set(task.request.get("request_id") or task_id)
