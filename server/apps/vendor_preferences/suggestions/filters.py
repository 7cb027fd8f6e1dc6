from apps.common.fields import EnumField
from apps.common.filters import Filter, FilterSet
from apps.common.pagination import PageQuerySerializer
from apps.vendor_preferences.models import SuggestionStatus


class SuggestionFilterSet(FilterSet, PageQuerySerializer):
    filters = {"status": Filter(EnumField(SuggestionStatus, required=False), "status")}
