{% load portal %}
<section class="portal-card">
  <header><h3>Items</h3></header>
  <div class="portal-table">
    <table>
      <thead><tr><th>Product</th><th class="number">Ordered</th><th class="number">Shipped</th><td></td></tr></thead>
      <tbody>
        {% for line in lines %}
          <tr>
            <td>
              <a class="portal-link" href="{% url 'admin:catalog_product_change' line.product_id %}">{{ line.product_name }}</a>
              <p class="portal-secondary">Line {{ line.line_number }} · {{ line.product_code }}</p>
            </td>
            <td class="number">{{ line.quantity|format_quantity }} {{ line.unit }}</td>
            <td class="number">{% if line.shipped_quantity %}{{ line.shipped_quantity|format_quantity }} {{ line.unit }}{% else %}–{% endif %}</td>
            <td class="number"><a class="portal-link" href="{% url 'admin:orders_order_correct_line' order.id line.id %}">Correct</a></td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
