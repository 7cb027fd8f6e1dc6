from django.urls import path

from apps.vendors import views

urlpatterns = [
    path("vendors", views.VendorListView.as_view()),
    path("vendors/<uuid:vendor_id>", views.VendorView.as_view()),
    path("rate-cards", views.RateCardListView.as_view()),
    path("rate-cards/bulk", views.BulkRatesView.as_view()),
    path("rate-cards/deletion", views.RateCardDeletionView.as_view()),
    path("rate-cards/<uuid:rate_card_id>", views.RateCardView.as_view()),
]
