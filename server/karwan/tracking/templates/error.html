{% extends "base.html" %}

{% block content %}
<section class="card error">
  <svg viewBox="-40 -35 180 180" aria-hidden="true">
    <circle cx="50" cy="55" r="90"/>
    <path d="M50 0 100 25 50 50 0 25Z" fill="#ffc79e"/>
    <path d="M0 25 50 50V110L0 85Z" fill="#f79b57"/>
    <path d="M100 25 50 50V110L100 85Z" fill="#db7428"/>
    <path d="M19 15.5 31 9.5 81 34.5V53L69 59V40.5Z" fill="#fff1e4"/>
  </svg>
  <h1>{{ text.tracking.errors[error_code].title }}</h1>
  <p>{{ text.tracking.errors[error_code].message }}</p>
  <a class="button" href="?lang={{ language }}">{{ text.tracking.retry }}</a>
</section>
{% endblock %}
