from django.urls import path

from apps.organisations.views import locations, organisations, suspension, tax_rates

urlpatterns = [
    path("auth/regions", organisations.RegionsView.as_view()),
    path("organisation", organisations.OwnOrganisationView.as_view()),
    path("organisations", organisations.OrganisationListView.as_view()),
    path("organisations/<uuid:org_id>", organisations.OrganisationView.as_view()),
    path("organisations/<uuid:org_id>/suspension", suspension.SuspensionView.as_view()),
    path("organisations/<uuid:org_id>/tax-rate", tax_rates.TaxRateView.as_view()),
    path("locations", locations.LocationListView.as_view()),
    path("locations/<uuid:location_id>", locations.LocationView.as_view()),
]
