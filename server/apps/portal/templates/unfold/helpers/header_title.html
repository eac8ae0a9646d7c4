{# Omits the first breadcrumb of a model's page, which names its Django app. #}
{% for part in parts %}
  {% if not forloop.first or forloop.last %}
    {% if part.link %}
      <a href="{{ part.link }}" class="min-w-0 truncate">{{ part.title|capfirst }}</a>
    {% else %}
      <span class="min-w-0 truncate">{{ part.title|capfirst }}</span>
    {% endif %}
    {% if not forloop.last %}<span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>{% endif %}
  {% endif %}
{% endfor %}
