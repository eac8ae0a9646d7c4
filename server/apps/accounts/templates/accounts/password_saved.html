{% extends "common/page.html" %}
{% block content %}
  <h1>Your password is saved</h1>
  <p>Sign in as {{ account.email }} with your new password.</p>
  {% if account.is_staff %}
    <a class="button" href="{% url 'admin:index' %}">Open the web portal</a>
  {% else %}
    <a class="button" href="millrace://">Open the Millrace app</a>
  {% endif %}
{% endblock %}
