<div class="portal-account">
  <p class="font-semibold text-important truncate">{{ request.user.name }}</p>
  <form class="portal-links" method="post" action="{% url 'admin:logout' %}">
    {% csrf_token %}
    <a class="portal-link" href="{% url 'admin:password_change' %}">Change password</a>
    <button class="portal-link">Sign out</button>
  </form>
</div>
