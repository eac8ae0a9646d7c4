{% extends "common/page.html" %}
{% block content %}
  {% if validlink %}
    <h1>Choose a password</h1>
    <p>For {{ form.user.email }}. Use at least 10 characters.</p>
    <form method="post">
      {% csrf_token %}
      <input type="email" value="{{ form.user.email }}" autocomplete="username" hidden>
      <label for="id_new_password1">New password</label>
      {{ form.new_password1 }}{{ form.new_password1.errors }}
      <label for="id_new_password2">Repeat password</label>
      {{ form.new_password2 }}{{ form.new_password2.errors }}
      <button class="button">Save password</button>
    </form>
  {% else %}
    <h1>This link no longer works</h1>
    <p>It has expired or was already used. For a new one, tap “Forgot password?” in the Millrace app.</p>
  {% endif %}
{% endblock %}
