from django.urls import URLPattern, URLResolver, include, path

from apps.jobs.views import (
    appointments,
    assignments,
    completion,
    priced_documents,
    requests,
    technicians,
    timeline,
    visits,
)

appointment_patterns = [
    path("confirmation", appointments.SlotConfirmationView.as_view()),
    path("missed", appointments.MissedVisitView.as_view()),
    path("time", visits.VisitTimeView.as_view()),
]

action_patterns: list[URLPattern | URLResolver] = [
    path("events", timeline.JobEventListView.as_view()),
    path("urgency", requests.UrgencyView.as_view()),
    path("cancellation", requests.CancellationView.as_view()),
    path("assignment", assignments.AssignmentView.as_view()),
    path("assignment/decision", assignments.AssignmentDecisionView.as_view()),
    path("assignment/removal", assignments.AssignmentRemovalView.as_view()),
    path("assignment/replacement", assignments.AssignmentReplacementView.as_view()),
    path("reassignment-request", assignments.ReassignmentRequestView.as_view()),
    path("technician", technicians.TechnicianView.as_view()),
    path("call-out", assignments.CallOutView.as_view()),
    path("quote", priced_documents.QuoteView.as_view()),
    path("quote/decision", priced_documents.QuoteDecisionView.as_view()),
    path("appointments", appointments.SlotProposalView.as_view()),
    path("appointments/<uuid:appointment_id>/", include(appointment_patterns)),
    path("overlapping-visits", appointments.OverlappingVisitsView.as_view()),
    path("reschedule", appointments.RescheduleView.as_view()),
    path("visit/arrival-estimate", visits.ArrivalEstimateView.as_view()),
    path("visit/start", visits.VisitStartView.as_view()),
    path("visit/finish", visits.VisitFinishView.as_view()),
    path("completion/decision", completion.CompletionDecisionView.as_view()),
    path("completion/unrepaired", completion.UnrepairedView.as_view()),
    path("rating", completion.RatingView.as_view()),
    path("invoice", priced_documents.InvoiceView.as_view()),
    path("invoice/decision", priced_documents.InvoiceDecisionView.as_view()),
]

urlpatterns = [
    path("jobs", requests.JobListCreateView.as_view()),
    path("jobs/<uuid:job_id>", requests.JobView.as_view()),
    path("jobs/<uuid:job_id>/", include(action_patterns)),
    path("invoices/next-number", priced_documents.NextInvoiceNumberView.as_view()),
    path("", include("apps.jobs.listing.urls")),
]
