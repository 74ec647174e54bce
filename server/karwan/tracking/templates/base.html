<!doctype html>
<html lang="{{ language }}" dir="{{ text.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <meta name="format-detection" content="telephone=no">
  <meta name="theme-color" content="#233e55">
  <link rel="icon" href="data:,">
  <title>{{ text.tracking.title }} | {{ text.app_name }}</title>
  <style>{% include "colors.css" %}{% include "page.css" %}</style>
</head>
<body>
  <header>
    <div class="bar">
      <p class="brand">
        <svg viewBox="0 0 32 32" aria-hidden="true">
          <path d="M16 1 29.5 8 16 15 2.5 8Z" fill="#ffb380"/>
          <path d="M2 10 15 16.8V31L2 24.2Z" fill="#fff"/>
          <path d="M30 10 17 16.8V31L30 24.2Z" fill="#f06000"/>
        </svg>
        {{ text.app_name }}
      </p>
      <nav aria-label="{{ text.tracking.language }}">
        {% for option, name in language_names.items() %}
        <a href="?lang={{ option }}" lang="{{ option }}" aria-current="{{ (option == language) | lower }}">{{ name }}</a>
        {% endfor %}
      </nav>
    </div>
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
