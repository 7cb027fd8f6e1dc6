import pytest
from django.db.models import Q
from rest_framework import serializers

from apps.accounts.tests.factories import ApproverFactory
from apps.common.errors import NotFoundError
from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.organisations.models import Location
from apps.organisations.tests.factories import LocationFactory


class ExampleFilterSet(FilterSet):
    filters = {
        "active": Filter(serializers.BooleanField(allow_null=True), "is_active"),
        "location_id": VisibleIdFilter(Location, "location"),
    }


def test_absent_and_null_values_add_no_condition():
    assert ExampleFilterSet.build_condition({"active": None}, user=None) == Q()


def test_false_value_adds_a_condition():
    condition = ExampleFilterSet.build_condition({"active": False}, user=None)

    assert condition == Q(is_active=False)


def test_invalid_value_is_a_field_error():
    filter_set = ExampleFilterSet(data={"active": "maybe"})

    assert (filter_set.is_valid(), list(filter_set.errors)) == (False, ["active"])


@pytest.mark.django_db
def test_foreign_id_raises_not_found():
    values = {"location_id": LocationFactory().id}

    with pytest.raises(NotFoundError):
        ExampleFilterSet.build_condition(values, ApproverFactory())
