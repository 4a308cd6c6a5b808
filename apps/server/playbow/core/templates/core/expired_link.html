{% extends "core/page.html" %}
{% block title %}Link no longer works{% endblock %}
{% block content %}
<h1>This link no longer works</h1>
<p>It has expired or was turned off. Ask the person who sent it for a new one.</p>
{% endblock %}
