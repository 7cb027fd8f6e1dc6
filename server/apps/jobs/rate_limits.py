"""Each limit is well above the busiest hour of a group with 200 locations."""

from apps.accounts.rate_limits import HOUR
from apps.common.rate_limits import RateLimit

JOB_BY_USER = RateLimit("job_by_user", 300, HOUR)
JOB_BY_ORGANISATION = RateLimit("job_by_organisation", 1000, HOUR)
URGENCY_CHANGE_BY_USER_AND_JOB = RateLimit("urgency_change_by_user_and_job", 10, HOUR)
