from django.urls import path

from apps.catalog.views import CategoriesView

urlpatterns = [path("categories", CategoriesView.as_view())]
