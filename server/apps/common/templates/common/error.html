{% extends "common/page.html" %}
{% block content %}
  <h1>This page can't be shown</h1>
  <p>{{ message }}</p>
{% endblock %}
