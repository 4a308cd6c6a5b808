<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Playbow</title>
    {% block head %}{% endblock %}
    <style>
      :root {
        color-scheme: light dark;
        --screen: #f2f2f7; --card: #fff; --separator: #3c3c432e; --text: #000; --secondary: #636366;
        --accent: #0062c4; --success: #1b6e32; --warning: #9a5200; --danger: #c4231a;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --screen: #000; --card: #1c1c1e; --separator: #54545899; --text: #fff; --secondary: #aeaeb2;
          --accent: #409cff; --success: #30d158; --warning: #ff9f0a; --danger: #ff6961;
        }
      }
      body { max-width: 640px; margin: 0 auto; padding: 24px 16px 48px; background: var(--screen); color: var(--text); font: 17px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
      header { color: var(--accent); font-size: 22px; font-weight: 700; }
      h1 { margin: 16px 0; font-size: 28px; line-height: 1.2; }
      h2 { margin: 16px 0 8px; font-size: 22px; }
      a { color: var(--accent); }
      .card { margin: 16px 0; padding: 1px 16px; border-radius: 16px; background: var(--card); }
      .secondary { color: var(--secondary); font-size: 15px; }
      .success { color: var(--success); }
      .warning { color: var(--warning); }
      .danger { color: var(--danger); }
      .button { display: block; box-sizing: border-box; width: 100%; min-height: 50px; margin: 16px 0; padding: 13px 24px; border: 0; border-radius: 14px; background: #0062c4; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    </style>
  </head>
  <body>
    <header>Playbow</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
