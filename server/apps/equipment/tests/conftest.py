from apps.organisations.tests.conftest import (  # noqa: F401
    approver,
    approver_client,
    location,
    requester_client,
)
