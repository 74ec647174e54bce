{% extends "base.html" %}
{% from "icons.html" import icon %}
{% set cities = {"origin": shipment.origin_city, "destination": shipment.destination_city} %}

{% block content %}
<section class="card {{ shipment.status }}">
  <p class="badge">{{ icon(shipment.status) }} {{ text.statuses[shipment.status] }}</p>
  <p class="label">{{ text.tracking.code }}</p>
  <h1><bdi dir="ltr" lang="en">{{ shipment.code }}</bdi></h1>
  <p class="summary">{{ text.tracking.summaries[shipment.status].format(**cities) }}</p>
  {% if shipment.status in steps %}
  <div class="progress" aria-hidden="true">
    {% for step in steps %}
    <span class="{{ 'complete' if loop.index0 <= steps.index(shipment.status) }}"></span>
    {% endfor %}
  </div>
  {% endif %}
  <div class="route">
    <p><span class="label">{{ text.tracking.origin }}</span><bdi>{{ shipment.origin_city }}</bdi></p>
    {{ icon("arrow") }}
    <p><span class="label">{{ text.tracking.destination }}</span><bdi>{{ shipment.destination_city }}</bdi></p>
  </div>
</section>
<section class="card {{ shipment.status }}">
  <h2>{{ text.tracking.timeline }}</h2>
  <ol>
    {% for row in shipment.timeline %}
    <li>
      <b>{{ text.tracking.events[row.key].format(**cities) }}</b>
      <time class="label">{{ row.at | date_time(language) }}</time>
    </li>
    {% endfor %}
  </ol>
</section>
<p class="label footnote">{{ text.tracking.time_zone }}</p>
{% endblock %}
