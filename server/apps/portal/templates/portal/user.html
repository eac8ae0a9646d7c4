{% extends "portal/form.html" %}
{% load portal %}
{% block heading %}{{ original.name }} {{ original|render_user_status }}{% endblock %}
{% block description %}{{ original.get_role_display }}{% if original.company %} at {{ original.company|render_link }}{% endif %}{% endblock %}
{% block actions %}
  <a class="portal-button" href="{{ original|get_page_url:'history' }}">History</a>
  {% if original.is_active %}
    {% if not original.activated_at %}
      {% include "portal/post_button.html" with url=original|get_page_url:"invite" label=original.invited_at|yesno:"Resend invitation,Send invitation,Send invitation" %}
    {% endif %}
    <a class="portal-button" href="{{ original|get_page_url:'deactivate' }}">Deactivate</a>
  {% elif not is_anonymized %}
    {% include "portal/post_button.html" with url=original|get_page_url:"reactivate" label="Reactivate" %}
  {% endif %}
{% endblock %}
{% block aside %}
  <section class="portal-card">
    <header><h3>Account</h3></header>
    <dl>
      <dt>Added</dt><dd>{{ original.created_at|date }}</dd>
      <dt>Invited</dt><dd>{{ original.invited_at|date|default:"–" }}</dd>
      <dt>Accepted</dt><dd>{{ original.activated_at|date|default:"–" }}</dd>
      <dt>Last sign-in</dt><dd>{{ original.last_login|date|default:"Never" }}</dd>
    </dl>
  </section>
  {% if companies %}
    <section class="portal-card">
      <header>
        <h3>Companies</h3>
        <a class="portal-link" href="{% url 'admin:accounts_company_changelist' %}?manager={{ original.id }}">View or reassign</a>
      </header>
      {% for company in companies %}<p>{{ company|render_link }}</p>{% endfor %}
    </section>
  {% endif %}
{% endblock %}
