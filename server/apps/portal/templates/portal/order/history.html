{% load portal %}
<section class="portal-card">
  <header>
    <h3>History</h3>
    <a class="portal-link" href="{{ order|get_page_url:'history' }}">Portal changes</a>
  </header>
  {% for event in events %}
    <div>
      <strong>{% if event.to_status %}{{ event.get_to_status_display }}{% elif event.kind == "eta_changed" %}ETA changed{% else %}{{ event.get_kind_display|lower|capfirst }}{% endif %}</strong>
      {% if event.shipment or event.document %}<p>{% firstof event.shipment event.document %}</p>{% endif %}
      {% if event.from_eta or event.to_eta %}<p>ETA {{ event.to_eta|default:"unknown" }}{% if event.from_eta %}, was {{ event.from_eta }}{% endif %}</p>{% endif %}
      {% if event.note %}<p>“{{ event.note }}”</p>{% endif %}
      <p class="portal-help">{{ event.at }} · {{ event.actor|default:"ERP" }}</p>
    </div>
  {% empty %}
    <p class="portal-secondary">No changes yet.</p>
  {% endfor %}
</section>
