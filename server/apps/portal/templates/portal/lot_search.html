{% extends "portal/page.html" %}
{% load portal %}
{% block heading %}{% if lot_number %}Lot {{ lot_number }}{% else %}Trace a lot{% endif %}{% endblock %}
{% block body %}
  <form class="portal-form portal-search" role="search">
    <input name="lot" value="{{ form.lot.value|default:'' }}" maxlength="60" aria-label="Lot number" placeholder="The whole lot number" required autofocus>
    <button class="portal-button primary">Search</button>
  </form>
  {% for error in form.lot.errors %}<p class="portal-notice error" role="alert">{{ error }}</p>{% endfor %}
  {% if lot_number %}
    {% if unrecorded_order_count %}
      <p class="portal-notice">
        {{ unrecorded_order_count|floatformat:"g" }} shipped order{{ unrecorded_order_count|pluralize:" has,s have" }} no lot recorded, so this search can't find {{ unrecorded_order_count|pluralize:"it,them" }}.
        <a href="{% url 'admin:orders_order_changelist' %}?problem=no_lot">View {{ unrecorded_order_count|pluralize:"it,them" }}</a>
      </p>
    {% endif %}
    <p>
      <strong>{{ recipients|length|default:"No" }} compan{{ recipients|length|pluralize:"y,ies" }} received this lot.</strong>
      {% if not unrecorded_order_count %}Every shipped order has at least one lot recorded.{% endif %}
    </p>
    {% for recipient in recipients %}
      <section class="portal-card">
        <header>
          <h3>{{ recipient.company|render_link }} <span class="portal-secondary">{{ recipient.company.customer_number }}</span></h3>
          <span class="portal-secondary">Account manager: {{ recipient.company.manager|default:"none" }}</span>
        </header>
        <div class="portal-table">
          <table>
            <thead><tr><th>Order</th><th>Shipment</th><th>Product</th><th class="number">Quantity</th><th>Best before</th><th>Delivered</th></tr></thead>
            <tbody>
              {% for line in recipient.shipment_lines %}
                <tr>
                  <td>{{ line.shipment.order|render_link }}</td>
                  <td>{{ line.shipment.number }}</td>
                  <td>{{ line.order_line.product_name }}</td>
                  <td class="number">{{ line.quantity|format_quantity }} {{ line.order_line.unit }}</td>
                  <td>{{ line.best_before|default:"–" }}</td>
                  <td>{{ line.shipment.delivered_at|date|default:"Not yet" }}</td>
                </tr>
              {% endfor %}
              {% for certificate in recipient.certificates %}
                <tr>
                  <td>{{ certificate.order|render_link }}</td>
                  <td colspan="5" class="portal-secondary">The document “{{ certificate.title }}” names this lot.</td>
                </tr>
              {% endfor %}
            </tbody>
          </table>
        </div>
      </section>
    {% endfor %}
  {% endif %}
{% endblock %}
