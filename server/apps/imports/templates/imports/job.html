{% extends "imports/page.html" %}
{% load unfold %}

{% block extrahead %}
  {{ block.super }}
  {% if job.is_pending %}<meta http-equiv="refresh" content="2">{% endif %}
{% endblock %}

{% block sections %}
  {% url "admin:imports_importjob_add" as upload_url %}
  {% component "unfold/components/card.html" %}
    <p class="mb-1">{{ job.get_kind_display }} · {{ job.file_name }}{% if job.report.row_count %} · {{ job.report.row_count|floatformat:"g" }} row{{ job.report.row_count|pluralize }}{% endif %}</p>
    {% if job.is_pending %}
      {% component "unfold/components/title.html" %}{% if job.status == "checking" %}Checking the file{% else %}Importing{% endif %}{% endcomponent %}
      {% component "unfold/components/progress.html" with value=percent|default:1 class="import-progress" %}{% endcomponent %}
      <p role="status">
        {% if is_worker_late %}
          The background worker is busy or unavailable. The file is kept, and starts by itself when the worker is back.
        {% else %}
          {% if percent %}{{ percent }}% done.{% else %}Reading the file.{% endif %} You can leave this page.
        {% endif %}
      </p>
    {% elif job.status == "failed" %}
      {% component "unfold/components/title.html" %}The server couldn't finish this file{% endcomponent %}
      <p class="mt-2">Nothing was saved. Check it again, or split it into smaller files.</p>
    {% elif job.status == "refused" %}
      {% component "unfold/components/title.html" %}{{ job.report.errors.count|floatformat:"g" }} problem{{ job.report.errors.count|pluralize }} to fix{% endcomponent %}
      <p class="mt-2 mb-6">Nothing was saved. Correct the file and upload it again, or state its format below.</p>
      {% component "unfold/components/button.html" with href=upload_url|add:"?kind="|add:job.kind icon="upload" %}Upload a corrected file{% endcomponent %}
    {% else %}
      {% component "unfold/components/title.html" %}{{ job.get_status_display }}{% endcomponent %}
      {% if job.status == "ready" %}<p class="mt-2">Nothing is saved yet. Customers are notified of changes to their existing orders.</p>{% endif %}
      <dl class="import-counts">
        <div><dt>New</dt><dd class="text-important">{{ job.report.created|floatformat:"g" }}</dd></div>
        <div><dt>Changed</dt><dd class="text-important">{{ job.report.changed|floatformat:"g" }}</dd></div>
        <div><dt>Unchanged</dt><dd class="text-important">{{ job.report.unchanged|floatformat:"g" }}</dd></div>
        <div><dt>Warnings</dt><dd class="text-important">{{ job.report.warnings.count|floatformat:"g" }}</dd></div>
      </dl>
      <form method="post" class="flex gap-3">
        {% csrf_token %}
        {% if job.status == "ready" %}
          {% component "unfold/components/button.html" with submit=1 name="confirm" value="1" icon="check" %}Confirm import{% endcomponent %}
        {% endif %}
        {% component "unfold/components/button.html" with href=upload_url variant="default" %}Import another file{% endcomponent %}
      </form>
    {% endif %}
  {% endcomponent %}

  {% if not job.is_pending %}
    {% include "imports/entries.html" with entry_list=job.report.errors heading="Refused" message_heading="Problem" has_columns=True %}
    {% include "imports/entries.html" with entry_list=job.report.warnings heading="Warnings" message_heading="Warning" has_columns=True %}
    {% if job.status != "refused" %}
      {% include "imports/entries.html" with entry_list=job.report.changes heading="Changed" message_heading="Change" has_columns=True %}
      {% include "imports/entries.html" with entry_list=job.report.creations heading="New" message_heading="Details" %}
    {% endif %}
    {% if job.status != "imported" %}
      {% component "unfold/components/card.html" with title="File format" %}
        <form method="post">
          {% csrf_token %}
          {% include "imports/format_fields.html" %}
          {% component "unfold/components/button.html" with submit=1 variant="default" icon="refresh" %}Check again{% endcomponent %}
        </form>
      {% endcomponent %}
    {% endif %}
  {% endif %}
{% endblock %}
