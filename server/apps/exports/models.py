from django.db import models

from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.organisations.models import Organisation

MAX_ACCOUNT_LENGTH = 100


class LedgerAccount(BaseModel):
    """An account in the organisation's accounting program."""

    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="+", db_index=False
    )
    # One of `ACCOUNT_KEYS`.
    key = models.CharField(max_length=30)
    name_or_code = models.CharField(max_length=MAX_ACCOUNT_LENGTH, blank=True)

    access_paths = AccessPaths(organisation="organisation")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "key"], name="ledger_account_unique"
            )
        ]
