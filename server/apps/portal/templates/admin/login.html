{% extends "common/page.html" %}
{% load static %}
{% block content %}
  <link rel="stylesheet" href="{% static 'portal/sign_in.css' %}">
  <h1>Sign in</h1>
  <p>The web portal is for administrators. Customers and account managers use the Millrace app.</p>
  <form method="post" action="{{ app_path }}">
    {% csrf_token %}
    {{ form.non_field_errors }}
    <label for="id_username">Email</label>
    {{ form.username }}{{ form.username.errors }}
    <label for="id_password">Password</label>
    {{ form.password }}{{ form.password.errors }}
    <button class="button">Sign in</button>
  </form>
  <a class="link" href="{% url 'portal_forgot_password' %}">Forgot password?</a>
{% endblock %}
