{% extends "imports/page.html" %}
{% load unfold %}

{% block sections %}
  {% component "unfold/components/card.html" with title="Import a file" %}
    <form method="post" enctype="multipart/form-data">
      {% csrf_token %}
      <p class="mb-6">You see what will be created, changed or refused before anything is saved.</p>
      <div class="import-fields">
        {% include "unfold/helpers/field.html" with field=form.kind %}
        <div class="import-wide-field">{% include "unfold/helpers/field.html" with field=form.file %}</div>
      </div>
      <h3 class="font-semibold text-important mt-2 mb-1">File format</h3>
      <p class="mb-4">Needed only for a value that can be read in two ways, such as 03/04/2027 or 1,250.</p>
      {% include "imports/format_fields.html" %}
      {% component "unfold/components/button.html" with submit=1 icon="fact_check" %}Check file{% endcomponent %}
    </form>
  {% endcomponent %}

  {% component "unfold/components/card.html" with title="Templates, in the order to import them" %}
    <table class="import-table">
      <thead><tr><th>Records</th><th>Columns</th><th>Download</th></tr></thead>
      <tbody>
        {% for kind, column_names in templates %}
          <tr>
            <td class="font-semibold text-important">{{ kind.label }}</td>
            <td>{{ column_names|join:", " }}{% if kind == "products" %}, and one characteristic:Name each{% endif %}</td>
            <td class="whitespace-nowrap">
              <a href="{% url 'admin:imports_importjob_template' kind 'xlsx' %}" aria-label="{{ kind.label }} template as XLSX" class="font-medium text-primary-600 dark:text-primary-400 mr-3">XLSX</a>
              <a href="{% url 'admin:imports_importjob_template' kind 'csv' %}" aria-label="{{ kind.label }} template as CSV" class="font-medium text-primary-600 dark:text-primary-400">CSV</a>
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% endcomponent %}
{% endblock %}
