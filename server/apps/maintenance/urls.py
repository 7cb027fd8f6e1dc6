from django.urls import path

from apps.maintenance.inspections import views as inspections
from apps.maintenance.plan_requests import views as plan_requests
from apps.maintenance.plans import views as plans
from apps.maintenance.recommendations import views as recommendations
from apps.maintenance.tailoring import views as tailoring

LOCATION = "locations/<uuid:location_id>"
PLAN_REQUEST = "plan-requests/<uuid:plan_request_id>"
RECOMMENDATION = "recommendations/<uuid:recommendation_id>"

urlpatterns = [
    path("plans", plans.PlanListView.as_view()),
    path("plans/<uuid:plan_id>", plans.PlanView.as_view()),
    path("plans/<uuid:plan_id>/end", plans.PlanEndView.as_view()),
    path(f"{LOCATION}/plan-vendors", plans.PlanVendorListView.as_view()),
    path("plan-requests", plan_requests.PlanRequestListView.as_view()),
    path(PLAN_REQUEST, plan_requests.PlanRequestView.as_view()),
    path(f"{PLAN_REQUEST}/decline", plan_requests.PlanRequestDeclineView.as_view()),
    path("recommendations", recommendations.RecommendationListView.as_view()),
    path("recommendations/draft-counts", recommendations.DraftCountListView.as_view()),
    path(RECOMMENDATION, recommendations.RecommendationView.as_view()),
    path(f"{RECOMMENDATION}/decision", recommendations.DecisionView.as_view()),
    path(f"{RECOMMENDATION}/review", recommendations.ReviewView.as_view()),
    path(f"{LOCATION}/kitchen-profile", tailoring.KitchenProfileView.as_view()),
    path("maintenance-rules", tailoring.RuleListView.as_view()),
    path("maintenance-rules/<slug:key>", tailoring.RuleView.as_view()),
    path("inspection-summaries", inspections.InspectionSummaryListView.as_view()),
    path(f"{LOCATION}/inspection-record", inspections.InspectionRecordView.as_view()),
    path(f"{LOCATION}/inspection-record.pdf", inspections.InspectionPdfView.as_view()),
    path(
        f"{LOCATION}/external-services", inspections.ExternalServiceListView.as_view()
    ),
    path(
        "external-services/<uuid:service_id>", inspections.ExternalServiceView.as_view()
    ),
]
