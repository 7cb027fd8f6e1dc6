from django.urls import path

from apps.operations.account_deletion.views import AccountDeletionView
from apps.operations.equipment_import import views as equipment_import
from apps.operations.vendor_import import views as vendor_import

urlpatterns = [
    path("me/deletion", AccountDeletionView.as_view()),
    path("equipment/import", equipment_import.EquipmentImportView.as_view()),
    path(
        "equipment/import/template",
        equipment_import.EquipmentImportTemplateView.as_view(),
    ),
    path("vendors/import", vendor_import.VendorImportView.as_view()),
    path("vendors/import/template", vendor_import.VendorImportTemplateView.as_view()),
    path("vendors/invites", vendor_import.VendorInvitesView.as_view()),
]
