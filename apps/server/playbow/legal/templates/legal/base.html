{% extends "core/page.html" %}
{% block content %}
{% block text %}{% endblock %}
<p class="secondary">
  {{ operator_name }}{% if operator_address %}, {{ operator_address }}{% endif %}<br />
  <a href="mailto:{{ support_email }}">{{ support_email }}</a>
</p>
<p class="secondary"><a href="/terms">Terms</a> · <a href="/privacy">Privacy</a> · <a href="/delete-account">Delete your account</a></p>
{% endblock %}
