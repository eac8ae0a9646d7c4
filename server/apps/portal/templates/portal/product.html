{% extends "portal/form.html" %}
{% load portal %}
{% block heading %}{{ original.name }} {% if original.is_archived %}{% render_pill "archived" "Archived" %}{% endif %}{% endblock %}
{% block description %}{{ original.code }}{% endblock %}
{% block actions %}
  <a class="portal-button" href="{{ original|get_page_url:'history' }}">History</a>
  {% if original.is_archived %}
    {% include "portal/post_button.html" with url=original|get_page_url:"restore" label="Restore" %}
  {% else %}
    <a class="portal-button" href="{{ original|get_page_url:'archive' }}">Archive</a>
  {% endif %}
{% endblock %}
{% block aside %}
  <section class="portal-card">
    <header>
      <h3>Technical files</h3>
      <a class="portal-link" href="{{ original|get_page_url:'add_file' }}">Add file</a>
    </header>
    {% for file in original.tech_files.all %}
      <div>
        <strong>{{ file.title }}</strong>
        <p class="portal-secondary">{{ file.file_type|upper }} · {{ file.size_bytes|filesizeformat }} · Version {{ file.version }}</p>
        <div class="portal-links">
          <a class="portal-link" href="{% url 'admin:catalog_product_download_file' original.id file.id %}">Download</a>
          <a class="portal-link" href="{% url 'admin:catalog_product_replace_file' original.id file.id %}">Replace</a>
          <a class="portal-link danger" href="{% url 'admin:catalog_product_remove_file' original.id file.id %}">Remove</a>
        </div>
      </div>
    {% empty %}
      <p class="portal-secondary">Add data sheets and certificates for customers to download.</p>
    {% endfor %}
  </section>
{% endblock %}
