from django.urls import include, path

# Django tries these in order, so the most frequent routes come first.
urlpatterns = [
    path("", include("apps.scheduler.urls")),
    path("", include("apps.home.urls")),
    path("", include("apps.links.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.jobs.urls")),
    path("", include("apps.messaging.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.catalog.urls")),
    path("", include("apps.organisations.urls")),
    path("", include("apps.change_log.urls")),
    path("", include("apps.vendors.urls")),
    path("", include("apps.vendor_preferences.urls")),
    path("", include("apps.files.urls")),
    path("", include("apps.payments.urls")),
    path("", include("apps.maintenance.urls")),
    path("", include("apps.equipment.urls")),
    path("", include("apps.spending.urls")),
    path("", include("apps.dispatch.urls")),
    path("", include("apps.imports.urls")),
    path("", include("apps.exports.urls")),
    path("", include("apps.account_deletion.urls")),
]

handler400 = "apps.common.views.handle_bad_request"
handler404 = "apps.common.views.handle_not_found"
handler500 = "apps.common.views.handle_server_error"
