<div data-field="{{ field.name }}">
  {% if field.widget_type == "checkbox" %}
    <label>{{ field }} {{ field.label }}</label>
  {% elif field.use_fieldset %}
    <fieldset><legend class="portal-label">{{ field.label }}</legend>{{ field }}</fieldset>
  {% else %}
    <label class="portal-label" for="{{ field.id_for_label }}">{{ field.label }}{% if not field.field.required %} <span class="portal-secondary">(optional)</span>{% endif %}</label>
    {{ field }}
  {% endif %}
  {{ field.errors }}
  {% if field.help_text %}<div class="portal-help" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</div>{% endif %}
</div>
