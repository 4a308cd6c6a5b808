{% extends "legal/base.html" %}
{% block title %}Support{% endblock %}
{% block text %}
<h1>Support</h1>
<section class="card">
  <p>Write to us about a problem with the app, a ban or your data.</p>
  <p>To report a person, use Report in the app: it blocks them and shows our moderators what happened. In an emergency, call the emergency services.</p>
</section>
<a class="button" href="mailto:{{ support_email }}">Email support</a>
{% endblock %}
