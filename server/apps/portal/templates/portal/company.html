{% extends "portal/form.html" %}
{% load portal %}
{% block heading %}{{ original.name }}{% endblock %}
{% block description %}{{ original.customer_number }}{% endblock %}
{% block actions %}
  <a class="portal-button" href="{{ original|get_page_url:'history' }}">History</a>
  <a class="portal-button" href="{% url 'admin:orders_order_changelist' %}?company__id__exact={{ original.id }}">View orders</a>
{% endblock %}
{% block aside %}
  <section class="portal-card">
    <header>
      <h3>Users</h3>
      <a class="portal-link" href="{% url 'admin:accounts_user_add' %}?company={{ original.id }}">Add user</a>
    </header>
    {% for member in view.get_users %}
      <div>
        <div class="portal-row">{{ member|render_link }} {{ member|render_user_status }}</div>
        <p class="portal-secondary">{{ member.email }}</p>
      </div>
      {% if forloop.last %}
        <p><a class="portal-link" href="{% url 'admin:accounts_user_changelist' %}?company__id__exact={{ original.id }}">All users of this company</a></p>
      {% endif %}
    {% empty %}
      <p class="portal-secondary">Nobody at this company has an account yet.</p>
    {% endfor %}
  </section>
{% endblock %}
