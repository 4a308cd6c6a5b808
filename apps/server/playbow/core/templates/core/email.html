<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f2f2f7; color: black; font: 17px/1.4 system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; background: white; border-radius: 16px">
      <p style="margin: 0; color: #0062c4; font-weight: bold">Playbow</p>
      <h1 style="margin: 8px 0 16px; font-size: 22px">{{ subject }}</h1>
      {% if code %}<p style="font-size: 34px; font-weight: bold; letter-spacing: 6px">{{ code }}</p>{% endif %}
      {% for paragraph in paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
      {% if action %}
      <a href="{{ action.url }}" style="display: inline-block; padding: 14px 24px; border-radius: 14px; background: #0062c4; color: white; font-weight: bold; text-decoration: none">{{ action.label }}</a>
      {% endif %}
      {% if opt_out %}<p style="font-size: 13px"><a href="{{ opt_out.url }}" style="color: dimgray">{{ opt_out.label }}</a></p>{% endif %}
    </div>
  </body>
</html>
