"""At least one valid call for every operation in openapi.yaml, with who may make it."""

from tests.api.table import (
    accounts,
    jobs,
    maintenance,
    organisations,
    payments,
    vendors,
)

CALLS = [
    *accounts.CALLS,
    *organisations.CALLS,
    *vendors.CALLS,
    *jobs.CALLS,
    *payments.CALLS,
    *maintenance.CALLS,
]
