from rest_framework import serializers

from apps.exports.ledger_accounts.selectors import ACCOUNT_KEYS
from apps.exports.models import MAX_ACCOUNT_LENGTH


class LedgerAccountsSerializer(serializers.Serializer):
    """A blank group uses `general`, and a blank `tax` the account of the job."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {key: serializers.CharField() for key in ACCOUNT_KEYS}


class LedgerAccountsInputSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        account_fields = {
            key: serializers.CharField(
                required=False, allow_blank=True, max_length=MAX_ACCOUNT_LENGTH
            )
            for key in ACCOUNT_KEYS
        }
        return {**account_fields, **super().get_fields()}
