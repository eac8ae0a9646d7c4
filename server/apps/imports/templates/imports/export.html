{% extends "imports/page.html" %}
{% load unfold %}

{% block sections %}
  {% component "unfold/components/card.html" with title="Export" %}
    <form method="get">
      <p class="mb-6">The file has the import's columns, so you can edit it and import it again.</p>
      <div class="import-fields">
        {% include "unfold/helpers/field.html" with field=form.kind %}
        {% include "unfold/helpers/field.html" with field=form.file_type %}
      </div>
      <h3 class="font-semibold text-important mt-2 mb-1">Period</h3>
      <p class="mb-4">Limits orders and shipments by their order date. Leave it empty for all.</p>
      <div class="import-fields">
        {% include "unfold/helpers/field.html" with field=form.from_date %}
        {% include "unfold/helpers/field.html" with field=form.to_date %}
      </div>
      {% component "unfold/components/button.html" with submit=1 icon="download" %}Download{% endcomponent %}
    </form>
  {% endcomponent %}
{% endblock %}
