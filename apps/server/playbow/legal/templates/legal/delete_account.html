{% extends "legal/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block text %}
<h1>Delete your account</h1>
<section class="card">
  <p>In Playbow, open <strong>Profile</strong> and tap <strong>Delete account</strong>. If you no longer have the app, install it and sign in again, or write to <a href="mailto:{{ support_email }}">{{ support_email }}</a> from your account's address.</p>
  <p>Your profile, dogs, photos, location, swipes and contacts are removed at once, and your meetups are cancelled. This can't be undone.</p>
  <h2>What remains</h2>
  {% include "legal/retained_data.html" %}
</section>
{% endblock %}
