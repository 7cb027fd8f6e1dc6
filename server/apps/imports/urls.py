from django.urls import path

from apps.imports.equipment import views as equipment
from apps.imports.locations import views as locations
from apps.imports.vendors import views as vendors

urlpatterns = [
    path("equipment/import", equipment.EquipmentImportView.as_view()),
    path("equipment/import/template", equipment.EquipmentImportTemplateView.as_view()),
    path("locations/import", locations.LocationImportView.as_view()),
    path("locations/import/template", locations.LocationImportTemplateView.as_view()),
    path("vendors/import", vendors.VendorImportView.as_view()),
    path("vendors/import/template", vendors.VendorImportTemplateView.as_view()),
    path("vendors/invites", vendors.VendorInvitesView.as_view()),
]
