{% extends "portal/form.html" %}
{% load portal %}
{% block heading %}{{ title }} {% if original.completed_at %}{% render_pill "completed" "Completed" %}{% else %}{% render_pill "open" "Open" %}{% endif %}{% endblock %}
{% block before_fields %}
  <section class="portal-card">
    <dl>
      <dt>Person</dt><dd>{{ original.user|render_link }}</dd>
      {% if not original.completed_at %}<dt>Email</dt><dd>{{ original.user.email }}</dd>{% endif %}
      {% if original.user.company %}<dt>Company</dt><dd>{{ original.user.company|render_link }}</dd>{% endif %}
      <dt>Requested</dt><dd>{{ original.created_at }}</dd>
      {% if original.completed_at %}<dt>Completed</dt><dd>{{ original.completed_at }}</dd>{% endif %}
    </dl>
  </section>
  {% if not original.completed_at %}
    <p class="portal-notice">This closes the account and erases the person's name, email, bookmarks and download history. Their company keeps its orders, claims and messages. It can't be undone.</p>
  {% endif %}
{% endblock %}
{% block buttons %}{% if not original.completed_at %}{{ block.super }}{% endif %}{% endblock %}
