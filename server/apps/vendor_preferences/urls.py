from django.urls import path

from apps.vendor_preferences.preferences import views as preferences
from apps.vendor_preferences.suggestions import views as suggestions

PREFERENCE = "vendor-preferences/<uuid:preference_id>"
SUGGESTION = "vendor-suggestions/<uuid:suggestion_id>"

urlpatterns = [
    path("organisation/vendors", preferences.OrganisationVendorListView.as_view()),
    path("vendor-preferences", preferences.PreferenceListView.as_view()),
    path(PREFERENCE, preferences.PreferenceView.as_view()),
    path("vendor-suggestions", suggestions.SuggestionListView.as_view()),
    path(SUGGESTION, suggestions.SuggestionView.as_view()),
    path(f"{SUGGESTION}/link", suggestions.SuggestionLinkView.as_view()),
    path(f"{SUGGESTION}/vendor", suggestions.SuggestedVendorView.as_view()),
    path(f"{SUGGESTION}/decline", suggestions.SuggestionDeclineView.as_view()),
]
