{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'imports/pages.css' %}">
{% endblock %}

{% block content %}
  <div class="import-page">{% block sections %}{% endblock %}</div>
{% endblock %}
