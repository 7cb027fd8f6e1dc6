from apps.vendor_preferences.models import PreferenceKind, VendorPreference


def prefer_vendor(organisation, vendor, category_group, location=None):
    return VendorPreference.objects.create(
        organisation=organisation,
        vendor=vendor,
        kind=PreferenceKind.PREFERRED,
        category_group=category_group,
        location=location,
    )


def block_vendor(organisation, vendor):
    return VendorPreference.objects.create(
        organisation=organisation, vendor=vendor, kind=PreferenceKind.BLOCKED
    )
