{% extends "portal/page.html" %}
{% block heading %}Changes made in the portal{% endblock %}
{% block actions %}
  {% if action_list.has_previous %}<a class="portal-button" href="?p={{ action_list.previous_page_number }}">Earlier</a>{% endif %}
  {% if action_list.has_next %}<a class="portal-button" href="?p={{ action_list.next_page_number }}">Later</a>{% endif %}
{% endblock %}
{% block body %}
  <section class="portal-card">
    {% for entry in action_list %}
      <div class="portal-row">
        <strong>{{ entry.change_message }}</strong>
        <span class="portal-secondary">{{ entry.user }} · {{ entry.action_time }}</span>
      </div>
    {% empty %}
      <p class="portal-secondary">No administrator has changed this {{ opts.verbose_name }} here yet.</p>
    {% endfor %}
  </section>
{% endblock %}
