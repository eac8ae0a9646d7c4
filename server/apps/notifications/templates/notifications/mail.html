{% extends "common/mail.html" %}
{% block content %}
  <p>Hello {{ name }},</p>
  {% for notification in notifications %}
    <p style="margin:0;padding:12px 0;border-top:1px solid #E2E4E8">
      <strong>{{ notification.title }}</strong><br>
      <span style="color:#60646C">{{ notification.body }}</span>
    </p>
  {% endfor %}
  <p style="margin:12px 0 0;color:#60646C;font-size:13px">Open the Millrace app for the details. You choose which updates you get under Profile.</p>
{% endblock %}
