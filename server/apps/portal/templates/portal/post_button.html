<form method="post" action="{{ url }}">{% csrf_token %}<button class="portal-button">{{ label }}</button></form>
