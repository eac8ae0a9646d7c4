{% extends "common/mail.html" %}
{% block content %}
  <p>Hello {{ name }},</p>
  {% if is_invitation %}
    <p>You are invited to Millrace, where you follow orders, get documents and send questions.</p>
  {% else %}
    <p>Choose a new Millrace password here. If you didn't ask for one, you can ignore this mail.</p>
  {% endif %}
  <p><a href="{{ link }}" style="display:inline-block;padding:12px 24px;background:#1B5FD6;border-radius:10px;color:#FFFFFF;font-weight:600;text-decoration:none">Choose a password</a></p>
  <p style="margin:0;color:#60646C;font-size:13px">The link works once and expires in {{ valid_hours }} hours.</p>
{% endblock %}
