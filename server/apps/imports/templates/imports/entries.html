{% load unfold %}
{% if entry_list.count %}
  {% component "unfold/components/card.html" with title=heading %}
    <table class="import-table import-entries">
      <thead><tr><th>Row</th><th>Record</th>{% if has_columns %}<th>Column</th>{% endif %}<th>{{ message_heading }}</th></tr></thead>
      <tbody>
        {% for entry in entry_list.entries %}
          <tr>
            <td>{{ entry.location|default:"File" }}</td>
            <td class="font-medium text-important">{{ entry.key }}</td>
            {% if has_columns %}<td>{{ entry.column }}</td>{% endif %}
            <td class="text-important">{{ entry.message|truncatechars:400 }}</td>
          </tr>
        {% endfor %}
        {% if entry_list.count > entry_list.entries|length %}
          <tr><td colspan="4">Showing {{ entry_list.entries|length }} of {{ entry_list.count|floatformat:"g" }}.</td></tr>
        {% endif %}
      </tbody>
    </table>
  {% endcomponent %}
{% endif %}
