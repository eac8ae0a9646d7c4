{% extends "common/page.html" %}
{% load static %}
{% block content %}
  <link rel="stylesheet" href="{% static 'portal/sign_in.css' %}">
  {% if recipient %}
    <h1>Check your mail</h1>
    <p>If {{ recipient }} has an account, a link to choose a new password is on its way.</p>
  {% else %}
    <h1>Forgot password?</h1>
    <p>We'll mail you a link to choose a new one.</p>
    <form method="post">
      {% csrf_token %}
      {{ form.non_field_errors }}
      <label for="id_email">Email</label>
      {{ form.email }}{{ form.email.errors }}
      <button class="button">Send link</button>
    </form>
  {% endif %}
  <a class="link" href="{% url 'admin:login' %}">Back to sign-in</a>
{% endblock %}
