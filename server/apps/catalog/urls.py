from django.urls import path

from apps.catalog import views

urlpatterns = [
    path("products", views.ProductListView.as_view()),
    path("products/facets", views.ProductFacetsView.as_view()),
    path("products/<uuid:product_id>", views.ProductView.as_view()),
    path("bookmarks", views.BookmarkListView.as_view()),
    path("bookmarks/<uuid:product_id>", views.BookmarkView.as_view()),
]
