{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Millrace</title>
    <link rel="icon" href="{% static 'common/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'common/page.css' %}">
  </head>
  <body>
    <main>
      <header><img src="{% static 'common/logo.svg' %}" alt="" width="40" height="40">Millrace</header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
