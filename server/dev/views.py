"""Routes for the preview's panel and for the app's tests."""

from http import HTTPStatus
from uuid import UUID

from django.core import mail
from django.core.management import call_command
from django.db import transaction
from django.db.models import Max
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from apps.accounts.models import Session, User
from apps.accounts.tokens import create_token
from apps.common.locks import acquire_transaction_lock
from apps.common.queries import get_by_id
from apps.common.roles import AccessLevel, Role
from apps.common.views import PublicView
from apps.jobs.models import Job
from apps.mail.delivery import DELIVERY_LOCK_NAME, deliver_queued_emails
from apps.vendors.models import Vendor

RECENT_VENDOR_COUNT = 20
RECENT_JOB_COUNT = 50


class RecentVendorsView(PublicView):
    def get(self, request: Request) -> Response:
        """List the vendors whose jobs changed last, the latest first."""
        rows = (
            Job.objects.exclude(vendor=None)
            .values_list("vendor_id", "vendor__name")
            .annotate(last_updated_at=Max("updated_at"))
            .order_by("-last_updated_at")[:RECENT_VENDOR_COUNT]
        )
        return Response([{"id": row[0], "name": row[1]} for row in rows])


class RecentJobsView(PublicView):
    def get(self, request: Request) -> Response:
        """List the jobs that changed last, the latest first."""
        jobs = Job.objects.order_by("-updated_at")[:RECENT_JOB_COUNT]
        return Response(list(jobs.values("id", "job_number", "description")))


class VendorSessionView(PublicView):
    def post(self, request: Request, vendor_id: UUID) -> Response:
        """Start a session as an office user of `vendor_id`, created if necessary."""
        vendor = get_by_id(Vendor.objects.all(), vendor_id)
        users = vendor.users.filter(is_active=True, access_level=AccessLevel.OFFICE)
        user = users.order_by("created_at").first() or User.objects.create(
            email=f"{vendor.users.count()}@{vendor.id}.example",
            is_email_verified=True,
            name="Dispatch",
            role=Role.VENDOR,
            access_level=AccessLevel.OFFICE,
            vendor=vendor,
        )
        session = Session.objects.create(user=user)
        return Response(
            {
                "access_token": create_token(session, AccessToken),
                "refresh_token": create_token(session, RefreshToken),
            }
        )


class SchedulerView(PublicView):
    def post(self, request: Request) -> Response:
        call_command("run_scheduler", verbosity=0)
        return Response(status=HTTPStatus.NO_CONTENT)


class EmailsView(PublicView):
    def get(self, request: Request, recipient: str) -> Response:
        """List the in-memory backend's e-mails to `recipient`, newest first."""
        # A request that finds the lock held returns before its e-mail is delivered.
        with transaction.atomic():
            acquire_transaction_lock(DELIVERY_LOCK_NAME)
            deliver_queued_emails()
        return Response(
            [
                {"subject": message.subject, "body": message.body}
                for message in reversed(getattr(mail, "outbox", []))
                if recipient.lower() in message.to
            ]
        )
