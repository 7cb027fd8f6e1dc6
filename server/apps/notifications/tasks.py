from celery import shared_task
from django.contrib.postgres.aggregates import ArrayAgg
from django.utils import translation

from apps.links.addresses import build_app_link
from apps.notifications.content import get_content
from apps.notifications.models import Device
from apps.notifications.push import get_push_service


@shared_task
def register_push_token(token: str) -> None:
    get_push_service().register(token=token)


@shared_task
def send_push(notification_id: str, user_ids: list[str]) -> None:
    recipients = (
        Device.objects.filter(session__user_id__in=user_ids)
        .values_list("session__user", "session__user__role", "session__user__language")
        .annotate(tokens=ArrayAgg("push_token"))
    )
    if not recipients:
        return
    content = get_content(notification_id)
    for user_id, role, language, tokens in recipients:
        with translation.override(language):
            get_push_service().send(
                user_id=user_id,
                tokens=tokens,
                title=content.format_title(),
                body=f"{content.format_subtitle(role)}\n{content.excerpt}".strip(),
                link=build_app_link(content.push_link_path),
            )
