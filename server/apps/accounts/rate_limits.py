"""Limits by IP address are high, since a location's users share one address."""

from datetime import timedelta

from django.utils.translation import gettext_lazy as _

from apps.common.rate_limits import RateLimit

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

SIGN_UP_BY_IP = RateLimit("sign_up_by_ip", 30, HOUR)

SIGN_IN_BY_IP = RateLimit("sign_in_by_ip", 200, QUARTER_HOUR)
# The lowest limit is keyed by IP address too, so that failed attempts from one network
# don't lock the account on another.
SIGN_IN_BY_EMAIL_AND_IP = RateLimit("sign_in_by_email_and_ip", 10, QUARTER_HOUR)
SIGN_IN_BY_EMAIL = RateLimit("sign_in_by_email", 50, QUARTER_HOUR)

CODE_ENTRY_BY_IP = RateLimit("code_entry_by_ip", 100, QUARTER_HOUR)
CODE_ENTRY_BY_EMAIL = RateLimit("code_entry_by_email", 10, QUARTER_HOUR)

RESET_REQUEST_BY_IP = RateLimit("reset_request_by_ip", 60, HOUR)
RESET_REQUEST_BY_EMAIL = RateLimit("reset_request_by_email", 3, QUARTER_HOUR)

PASSWORD_CHECK_BY_USER = RateLimit("password_check_by_user", 10, QUARTER_HOUR)

VERIFICATION_CODE_BY_USER = RateLimit("verification_code_by_user", 5, QUARTER_HOUR)
VERIFICATION_CODE_BY_EMAIL = RateLimit("verification_code_by_email", 5, QUARTER_HOUR)
CODE_ENTRY_BY_USER = RateLimit("code_entry_by_user", 10, QUARTER_HOUR)

_INVITE_MESSAGE = _("That's too many invites for one day. Try again tomorrow.")
_UNVERIFIED_INVITE_MESSAGE = _(
    "Confirm your e-mail address to invite more people today."
)

INVITE_BY_USER = RateLimit("invite_by_user", 300, HOUR)
INVITE_BY_COMPANY = RateLimit("invite_by_company", 1000, DAY, _INVITE_MESSAGE)
INVITE_BY_RECIPIENT = RateLimit("invite_by_recipient", 20, DAY, _INVITE_MESSAGE)
UNVERIFIED_INVITE_BY_USER = RateLimit(
    "unverified_invite_by_user", 10, DAY, _UNVERIFIED_INVITE_MESSAGE, is_scaled=False
)
# Without it, each invited approver would add another 10.
UNVERIFIED_INVITE_BY_COMPANY = RateLimit(
    "unverified_invite_by_company", 30, DAY, _UNVERIFIED_INVITE_MESSAGE
)
