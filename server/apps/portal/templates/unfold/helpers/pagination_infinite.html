{% load unfold %}
<nav class="portal-actions" aria-label="Pages">
  <a class="portal-button" {% if cl.page_num > 1 %}href="{% infinite_paginator_url cl cl.page_num|add:-1 %}"{% endif %}>Previous</a>
  <a class="portal-button" {% if cl.result_list|length == cl.paginator.per_page %}href="{% infinite_paginator_url cl cl.page_num|add:1 %}"{% endif %}>Next</a>
  <span class="portal-secondary">Page {{ cl.page_num }}</span>
</nav>
