"""At least one valid call for every operation in openapi.yaml, with who may make it."""

from tests.api.table import (
    accounts,
    dispatch,
    jobs,
    maintenance,
    organisations,
    payments,
    vendor_preferences,
    vendors,
)

CALLS = [
    *accounts.CALLS,
    *organisations.CALLS,
    *vendors.CALLS,
    *vendor_preferences.CALLS,
    *jobs.CALLS,
    *dispatch.CALLS,
    *payments.CALLS,
    *maintenance.CALLS,
]
