<div class="import-fields">
  {% include "unfold/helpers/field.html" with field=form.date_order %}
  {% include "unfold/helpers/field.html" with field=form.decimal_mark %}
  {% include "unfold/helpers/field.html" with field=form.encoding %}
</div>
