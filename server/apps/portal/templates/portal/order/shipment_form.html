{% extends "portal/form.html" %}
{% block layout_class %}portal-stack{% endblock %}
