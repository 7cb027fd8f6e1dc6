"""Each limit is well above the busiest hour of a group with 200 locations."""

from apps.accounts.rate_limits import HOUR
from apps.common.rate_limits import RateLimit

MESSAGE_BY_USER = RateLimit("message_by_user", 600, HOUR)
MESSAGE_BY_TEAM = RateLimit("message_by_team", 5000, HOUR)
# Keyed by team too, so that one party cannot silence the others in a thread.
MESSAGE_BY_TEAM_AND_JOB = RateLimit("message_by_team_and_job", 300, HOUR)
