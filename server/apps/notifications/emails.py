from collections.abc import Callable, Collection, Sequence
from datetime import timedelta
from typing import NamedTuple

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext as _

from apps.common.rate_limits import RateLimit, count_attempts
from apps.common.roles import Role
from apps.mail.models import QueuedEmail
from apps.mail.services import send_emails
from apps.notifications.content import NotificationContent, get_content
from apps.notifications.enums import (
    EMERGENCY_TOPICS,
    NotificationChannel,
    NotificationTopic,
)
from apps.notifications.excerpts import translate_excerpt
from apps.notifications.models import Notification
from apps.notifications.recipients import Recipient
from apps.notifications.registry import ALL_ROLES, NOTIFICATION_TYPES

# Returns a job's paragraphs for a role, in the active language.
ListDetails = Callable[[str], list[str]]

EMAIL_BY_COMPANY_KIND_AND_RECIPIENT = RateLimit(
    "email_by_company_kind_and_recipient", 500, timedelta(days=1)
)


class Addressee(NamedTuple):
    email: str
    role: str
    language: str


def get_email_roles(notification: Notification) -> Collection[Role]:
    """Return the roles whose recipients are e-mailed `notification` at once."""
    notification_type, job = NOTIFICATION_TYPES[notification.kind], notification.job
    is_emergency = job is not None and job.urgency == "emergency"
    if is_emergency and notification_type.topic in EMERGENCY_TOPICS:
        return ALL_ROLES
    if notification_type.cancels_visit and notification.visit_start:
        return ALL_ROLES
    return notification_type.email_roles


def send_notification_emails(
    *,
    notification: Notification,
    recipients: Sequence[Recipient],
    dispatch_email: str,
    list_details: ListDetails | None,
) -> None:
    addressees = _apply_rate_limit(
        notification, get_addressees(recipients, dispatch_email)
    )
    if addressees:
        content = get_content(notification.id)
        send_emails(
            emails=[
                build_email(content, addressee, list_details)
                for addressee in addressees
            ]
        )


def get_addressees(
    recipients: Sequence[Recipient], dispatch_email: str
) -> list[Addressee]:
    """A `dispatch_email` replaces those of office users, but not a technician's."""
    office_users = [user for user in recipients if user.is_office_user]
    addressees = [
        Addressee(user.email, user.role, user.language)
        for user in recipients
        if user.email
        and NotificationChannel.EMAIL not in user.muted_channels
        and (not user.is_office_user or dispatch_email in ("", user.email))
    ]
    if dispatch_email and all(user.email != dispatch_email for user in office_users):
        language = office_users[0].language if office_users else settings.LANGUAGE_CODE
        addressees.append(Addressee(dispatch_email, Role.VENDOR, language))
    return addressees


def _apply_rate_limit(
    notification: Notification, addressees: list[Addressee]
) -> list[Addressee]:
    """Keep the `addressees` under their limit. Only a company's actions count."""
    actor = notification.actor
    if not addressees or actor is None or actor.company_id is None:
        return addressees
    addressees_by_key = {
        f"{actor.company_id} {notification.kind} {addressee.email}": addressee
        for addressee in addressees
    }
    delays = count_attempts(EMAIL_BY_COMPANY_KIND_AND_RECIPIENT, keys=addressees_by_key)
    return [
        addressee for key, addressee in addressees_by_key.items() if key not in delays
    ]


def build_email(
    content: NotificationContent, addressee: Addressee, list_details: ListDetails | None
) -> QueuedEmail:
    notification_type = NOTIFICATION_TYPES[content.kind]
    with translation.override(addressee.language):
        paragraphs = [content.format_subtitle(addressee.role)]
        # The details hold the whole description.
        if content.excerpt and not notification_type.shows_description:
            paragraphs.append(f"“{translate_excerpt(content.excerpt)}”")
        digest_line = " · ".join([content.format_title(), *paragraphs])
        if list_details:
            paragraphs += list_details(addressee.role)
        return QueuedEmail(
            recipient=addressee.email,
            subject=_format_subject(content),
            paragraphs=paragraphs,
            link_label=_("Open the job"),
            link_path=content.link_path,
            is_urgent=_is_emergency(content),
            digest_subject=str(notification_type.digest_subject),
            digest_line=digest_line,
        )


def _format_subject(content: NotificationContent) -> str:
    subject = content.format_title()
    if content.job_number:
        subject += f" (#{content.job_number})"
    if _is_emergency(content):
        return _("Emergency · {subject}").format(subject=subject)
    return subject


def _is_emergency(content: NotificationContent) -> bool:
    return (
        content.urgency == "emergency" and content.topic != NotificationTopic.INVOICES
    )
