{% load admin_urls %}
<div class="portal-empty">
  <span class="portal-icon accent" aria-hidden="true"><span class="material-symbols-outlined">inbox</span></span>
  {% if cl.has_active_filters or cl.query or cl.page_num > 1 %}
    <h2>No {{ cl.opts.verbose_name_plural }} match</h2>
    <a class="portal-button" href="?">Clear search and filters</a>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }} yet</h2>
    <p>{{ cl.model_admin.empty_hint }}</p>
    {% if has_add_permission %}
      <a class="portal-button primary" href="{% url cl.opts|admin_urlname:'add' %}">Add {{ cl.opts.verbose_name }}</a>
    {% endif %}
  {% endif %}
</div>
