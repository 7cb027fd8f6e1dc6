"""At least one valid call for every operation in openapi.yaml, with who may make it."""

from tests.api.table import accounts, jobs, maintenance, payments, restaurants, vendors

CALLS = [
    *accounts.CALLS,
    *restaurants.CALLS,
    *vendors.CALLS,
    *jobs.CALLS,
    *payments.CALLS,
    *maintenance.CALLS,
]
