{% load portal %}
<section class="portal-card">
  <header>
    <h3>Shipments</h3>
    {% if order.status != "cancelled" %}<a class="portal-link" href="{{ order|get_page_url:'add_shipment' }}">Add shipment</a>{% endif %}
  </header>
  {% for shipment in shipments %}
    <div>
      <div class="portal-row">
        <span>
          <strong>{{ shipment.number }}</strong>
          {% if shipment.voided_at %}{% render_pill "voided" "Voided" %}{% elif shipment.delivered_at %}{% render_pill "delivered" "Delivered" %}{% endif %}
        </span>
        {% if not shipment.voided_at %}
          <div class="portal-links">
            {% if not shipment.delivered_at %}<a class="portal-link" href="{% url 'admin:orders_order_deliver_shipment' order.id shipment.id %}">Mark as delivered</a>{% endif %}
            <a class="portal-link" href="{% url 'admin:orders_order_correct_shipment' order.id shipment.id %}">Correct</a>
            <a class="portal-link danger" href="{% url 'admin:orders_order_void_shipment' order.id shipment.id %}">Void</a>
          </div>
        {% endif %}
      </div>
      <p class="portal-secondary">
        {% firstof shipment.carrier_ref shipment.get_mode_display %}
        {% if shipment.destination_name %}to {{ shipment.destination_name }}{% endif %}
        {% if shipment.delivered_at %}· Delivered {{ shipment.delivered_at|date }}{% elif shipment.eta %}· ETA {{ shipment.eta }}{% endif %}
      </p>
      {% for line in shipment.sorted_lines %}
        <p>
          {{ line.quantity|format_quantity }} {{ line.order_line.unit }} {{ line.order_line.product_name }}
          {% if line.lot_number %}· <a class="portal-link" href="{% url 'portal_lot_search' %}?lot={{ line.lot_number|urlencode:'' }}">Lot {{ line.lot_number }}</a>{% endif %}
          {% if line.best_before %}<span class="portal-secondary">· Best before {{ line.best_before }}</span>{% endif %}
        </p>
      {% endfor %}
    </div>
  {% empty %}
    <p class="portal-secondary">No shipments yet.</p>
  {% endfor %}
</section>
