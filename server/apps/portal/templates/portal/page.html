{% extends "admin/base_site.html" %}
{% block extrahead %}{{ block.super }}{{ form.media }}{% endblock %}
{% block content %}
  <div class="portal-page">
    <div class="portal-heading">
      <div>
        <h2>{% block heading %}{{ title }}{% if view.item %} <span class="portal-secondary">{{ view.item }}</span>{% endif %}{% endblock %}</h2>
        <p class="portal-secondary">{% block description %}{{ view.description }}{% endblock %}</p>
      </div>
      <div class="portal-actions">{% block actions %}{% endblock %}</div>
    </div>
    {% block body %}{% endblock %}
  </div>
{% endblock %}
