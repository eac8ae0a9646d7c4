{% extends "portal/page.html" %}
{% load portal %}
{% block heading %}{% if setup_steps %}Welcome to Millrace{% else %}Needs attention{% endif %}{% endblock %}
{% block body %}
  {% if setup_steps %}
    <section class="portal-card">
      <header><h3>Getting started</h3></header>
      {% for step in setup_steps %}
        <a class="portal-row" href="{{ step.url }}">
          <span class="portal-icon {{ step.is_done|yesno:'done,accent' }}">{{ forloop.counter }}</span>
          <div class="portal-grow">
            <strong>{{ step.title }}</strong>
            <p class="portal-secondary">{{ step.description }}</p>
          </div>
          {% if step.is_done %}{% render_pill "completed" "Done" %}{% endif %}
          <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
        </a>
      {% endfor %}
    </section>
  {% endif %}
  <div class="portal-tiles">
    {% for tile in tiles %}
      <a class="portal-tile" href="{{ tile.url }}">
        <span class="portal-icon {% if tile.count %}accent{% endif %}" aria-hidden="true"><span class="material-symbols-outlined">{{ tile.icon }}</span></span>
        <span><strong>{{ tile.count_text }}</strong> <span class="portal-secondary">{{ tile.label }}</span></span>
      </a>
    {% endfor %}
  </div>
  {% if latest_orders %}
    <section class="portal-card">
      <header>
        <h3>Latest orders</h3>
        <a class="portal-link" href="{% url 'admin:orders_order_changelist' %}">All orders</a>
      </header>
      <div class="portal-table">
        <table>
          <thead><tr><th>Number</th><th>Company</th><th>Order date</th><th>ETA</th><th>Status</th></tr></thead>
          <tbody>
            {% for order in latest_orders %}
              <tr>
                <td>{{ order|render_link }}</td>
                <td>{{ order.company }}</td>
                <td>{{ order.order_date }}</td>
                <td>{{ order.eta|default:"–" }}</td>
                <td>{{ order.status|render_order_status }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </section>
  {% endif %}
{% endblock %}
