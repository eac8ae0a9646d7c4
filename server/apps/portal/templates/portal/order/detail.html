{% extends "portal/page.html" %}
{% load portal %}
{% block heading %}{{ order.number }} {{ order.status|render_order_status }}{% endblock %}
{% block description %}{{ order.company|render_link }}{% endblock %}
{% block actions %}
  {% if is_open %}
    <a class="portal-button" href="{{ order|get_page_url:'eta' }}">Change ETA</a>
    <a class="portal-button primary" href="{{ order|get_page_url:'status' }}">Change status</a>
  {% endif %}
{% endblock %}
{% block body %}
  <div class="portal-columns">
    <div class="portal-stack">
      {% include "portal/order/lines.html" %}
      {% include "portal/order/shipments.html" %}
      {% include "portal/order/documents.html" %}
    </div>
    <div class="portal-stack">
      <section class="portal-card">
        <header><h3>Details</h3></header>
        <dl>
          <dt>Order date</dt><dd>{{ order.order_date }}</dd>
          <dt>ETA</dt><dd>{{ order.eta|default:"–" }}</dd>
          {% if order.delivered_at %}<dt>Delivered</dt><dd>{{ order.delivered_at|date }}</dd>{% endif %}
          {% if order.requested_date %}<dt>Requested for</dt><dd>{{ order.requested_date }}</dd>{% endif %}
          <dt>PO number</dt><dd>{{ order.po_number|default:"–" }}</dd>
          <dt>Ship to</dt><dd>{{ order.ship_to|default:"–" }}</dd>
          {% if order.app_number %}<dt>App number</dt><dd>{{ order.app_number }}</dd>{% endif %}
          {% if order.placed_by %}<dt>Placed by</dt><dd>{{ order.placed_by|render_link }}</dd>{% endif %}
        </dl>
      </section>
      {% include "portal/order/history.html" %}
    </div>
  </div>
{% endblock %}
