{% load admin_urls %}
{% if has_add_permission %}
  <a class="portal-button primary" href="{% url opts|admin_urlname:'add' %}">Add {{ opts.verbose_name }}</a>
{% endif %}
