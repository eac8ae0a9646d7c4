{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  {% url "admin:integration_apikey_changelist" as list_url %}
  <div class="max-w-2xl" x-data="{ isCopied: false }">
    {% component "unfold/components/card.html" %}
      {% component "unfold/components/title.html" %}Copy this key now{% endcomponent %}
      <p class="mt-2 mb-4">It is shown only once. Send it with each request as <code>Authorization: Bearer KEY</code>.</p>
      <code x-ref="secret" id="api-key-secret" class="block bg-base-100 dark:bg-base-800 break-all mb-6 p-4 rounded-default text-important">{{ secret }}</code>
      <div class="flex gap-3">
        <span x-on:click="navigator.clipboard.writeText($refs.secret.textContent).then(() => isCopied = true)">
          {% component "unfold/components/button.html" with icon="content_copy" %}<span x-text="isCopied ? 'Copied' : 'Copy key'">Copy key</span>{% endcomponent %}
        </span>
        {% component "unfold/components/button.html" with href=list_url variant="default" %}Done{% endcomponent %}
      </div>
    {% endcomponent %}
  </div>
{% endblock %}
