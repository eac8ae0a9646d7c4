<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>{{ subject }}</title></head>
  <body style="margin:0;padding:24px 16px;background:#F2F4F7;color:#0C1B33;font:15px/1.5 Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto;padding:24px;background:#FFFFFF;border:1px solid #E2E4E8;border-radius:12px">
      <p style="margin:0 0 16px;color:#1B5FD6;font-size:17px;font-weight:700">Millrace</p>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
