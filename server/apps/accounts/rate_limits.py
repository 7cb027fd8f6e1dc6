"""Limits by IP address are high, since a location's users share one address."""

from datetime import timedelta

from apps.common.rate_limits import RateLimit

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)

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
INVITE_BY_USER = RateLimit("invite_by_user", 60, HOUR)
