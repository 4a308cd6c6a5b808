{% extends "core/page.html" %}
{% block title %}Opted out{% endblock %}
{% block content %}
<h1>You've opted out</h1>
<p>You won't get alerts about {{ contact.user.name }}, and nobody can invite this address again.</p>
{% endblock %}
