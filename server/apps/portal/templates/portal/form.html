{% extends "portal/page.html" %}
{% load static %}
{% block extrahead %}{{ block.super }}<script src="{% static 'portal/unsaved_changes.js' %}" defer></script>{% endblock %}
{% block body %}
  <div class="{% block layout_class %}portal-columns{% endblock %}">
    <form class="portal-form portal-stack" method="post" enctype="multipart/form-data">
      {% csrf_token %}
      {% for field in form.hidden_fields %}{{ field }}{% endfor %}
      {% for error in form.non_field_errors %}<p class="portal-notice error" role="alert">{{ error }}</p>{% endfor %}
      {% block before_fields %}{% endblock %}
      {% if form.fields %}
        <div class="portal-card">
          <div class="portal-fields">
            {% for field in form.visible_fields %}{% include "portal/field.html" %}{% endfor %}
          </div>
        </div>
      {% endif %}
      {% block buttons %}
        <div class="portal-actions portal-submit">
          <button class="portal-button {{ view.is_destructive|yesno:'danger,primary' }}">{{ view.submit_label }}</button>
          {% if view.get_return_url != request.path or not original %}<a class="portal-button" href="{{ view.get_return_url }}">Cancel</a>{% endif %}
        </div>
      {% endblock %}
    </form>
    <div class="portal-stack">{% block aside %}{% endblock %}</div>
  </div>
{% endblock %}
