from django.urls import path

from apps.dispatch.notes.views import CoordinatorNoteListView, CoordinatorNoteView
from apps.dispatch.outlook.views import (
    CallOutEstimateView,
    CoverageView,
    DispatchOutlookView,
)
from apps.dispatch.queue.views import ClaimReleaseView, ClaimView, FollowUpView
from apps.dispatch.rules.views import (
    DispatchRuleListView,
    DispatchRuleView,
    DispatchSummaryView,
)
from apps.dispatch.views import JobMatchesView, TransferView

urlpatterns = [
    path("coordinator-notes", CoordinatorNoteListView.as_view()),
    path("coordinator-notes/<uuid:note_id>", CoordinatorNoteView.as_view()),
    path("dispatch-rules", DispatchRuleListView.as_view()),
    path("dispatch-rules/<slug:urgency>", DispatchRuleView.as_view()),
    path("dispatch-summary", DispatchSummaryView.as_view()),
    path("jobs/<uuid:job_id>/claim", ClaimView.as_view()),
    path("jobs/<uuid:job_id>/claim/release", ClaimReleaseView.as_view()),
    path("jobs/<uuid:job_id>/follow-up", FollowUpView.as_view()),
    path("jobs/<uuid:job_id>/matches", JobMatchesView.as_view()),
    path("jobs/<uuid:job_id>/dispatch-outlook", DispatchOutlookView.as_view()),
    path(
        "locations/<uuid:location_id>/coverage/<uuid:category_id>",
        CoverageView.as_view(),
    ),
    path("organisation/call-out-estimate", CallOutEstimateView.as_view()),
    path("vendors/<uuid:vendor_id>/transfer", TransferView.as_view()),
]
