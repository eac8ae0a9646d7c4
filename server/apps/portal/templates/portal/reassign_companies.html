{% extends "portal/form.html" %}
{% block before_fields %}
  <input type="hidden" name="is_confirmed" value="1">
  <input type="hidden" name="action" value="reassign_companies">
  <input type="hidden" name="select_across" value="{{ request.POST.select_across|default:0 }}">
  {% for id in selected_ids %}<input type="hidden" name="_selected_action" value="{{ id }}">{% endfor %}
{% endblock %}
{% block aside %}
  <section class="portal-card">
    <header><h3>Selected companies</h3></header>
    {% for company in preview %}
      <div><strong>{{ company.name }}</strong><p class="portal-secondary">{{ company.manager|default:"No manager" }}</p></div>
    {% endfor %}
    {% if remaining_count %}<p class="portal-secondary">And {{ remaining_count }} more</p>{% endif %}
  </section>
{% endblock %}
