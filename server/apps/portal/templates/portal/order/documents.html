{% load portal %}
<section class="portal-card">
  <header>
    <h3>Documents</h3>
    <a class="portal-link" href="{{ order|get_page_url:'add_document' }}">Add document</a>
  </header>
  {% for document in documents %}
    <div class="portal-row">
      <div>
        <strong>{{ document.title }}</strong>
        {% if document.withdrawn_at %}{% render_pill "withdrawn" "Withdrawn" %}{% endif %}
        <p class="portal-secondary">
          {{ document.file_name }} · {{ document.size_bytes|filesizeformat }} · {{ document.created_at|date }}
          {% if document.lot_number %}· Lot {{ document.lot_number }}{% endif %}
        </p>
      </div>
      <div class="portal-links">
        <a class="portal-link" href="{% url 'admin:orders_order_download_document' order.id document.id %}">Download</a>
        {% if not document.withdrawn_at %}<a class="portal-link danger" href="{% url 'admin:orders_order_withdraw_document' order.id document.id %}">Withdraw</a>{% endif %}
      </div>
    </div>
  {% empty %}
    <p class="portal-secondary">No documents yet.</p>
  {% endfor %}
</section>
