from django.urls import path

from apps.equipment.views import records, reports, self_checks

urlpatterns = [
    path("equipment", records.EquipmentListView.as_view()),
    path("equipment/warnings", reports.EquipmentWarningsListView.as_view()),
    path("equipment/<uuid:equipment_id>", records.EquipmentView.as_view()),
    path(
        "equipment/<uuid:equipment_id>/history", reports.EquipmentHistoryView.as_view()
    ),
    path(
        "equipment/<uuid:equipment_id>/label.pdf", reports.EquipmentLabelView.as_view()
    ),
    path(
        "equipment/<uuid:equipment_id>/self-check-fixes",
        self_checks.SelfCheckFixListView.as_view(),
    ),
    path("jobs/<uuid:job_id>/equipment", reports.JobEquipmentReportView.as_view()),
    path(
        "locations/<uuid:location_id>/labels.pdf", reports.LocationLabelsView.as_view()
    ),
]
