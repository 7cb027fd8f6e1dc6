from django.urls import path

from apps.dispatch.rules.views import DispatchRuleListView, DispatchRuleView
from apps.dispatch.views import JobMatchesView, TransferView

urlpatterns = [
    path("dispatch-rules", DispatchRuleListView.as_view()),
    path("dispatch-rules/<slug:urgency>", DispatchRuleView.as_view()),
    path("jobs/<uuid:job_id>/matches", JobMatchesView.as_view()),
    path("vendors/<uuid:vendor_id>/transfer", TransferView.as_view()),
]
