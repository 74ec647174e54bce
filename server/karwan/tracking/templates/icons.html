{# Icons from Lucide (https://lucide.dev), ISC License, Copyright (c) Lucide Icons and Contributors. #}
{% macro icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "pending" %}
  <circle cx="12" cy="12" r="10"/>
  <path d="M12 6v6l4 2"/>
  {% elif name == "waiting" %}
  <path d="M5 22h14"/>
  <path d="M5 2h14"/>
  <path d="M17 22v-4.172a2 2 0 0 0-.586-1.414L12 12l-4.414 4.414A2 2 0 0 0 7 17.828V22"/>
  <path d="M7 2v4.172a2 2 0 0 0 .586 1.414L12 12l4.414-4.414A2 2 0 0 0 17 6.172V2"/>
  {% elif name == "in_transit" %}
  <path d="M14 18V6a2 2 0 0 0-2-2H4a2 2 0 0 0-2 2v11a1 1 0 0 0 1 1h2"/>
  <path d="M15 18H9"/>
  <path d="M19 18h2a1 1 0 0 0 1-1v-3.65a1 1 0 0 0-.22-.624l-3.48-4.35A1 1 0 0 0 17.52 8H14"/>
  <circle cx="17" cy="18" r="2"/>
  <circle cx="7" cy="18" r="2"/>
  {% elif name == "arrived" %}
  <path d="M18 21V10a1 1 0 0 0-1-1H7a1 1 0 0 0-1 1v11"/>
  <path d="M22 19a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 1.132-1.803l7.95-3.974a2 2 0 0 1 1.837 0l7.948 3.974A2 2 0 0 1 22 8z"/>
  <path d="M6 13h12"/>
  <path d="M6 17h12"/>
  {% elif name == "assigned" %}
  <path d="m16 11 2 2 4-4"/>
  <path d="M16 21v-2a4 4 0 0 0-4-4H6a4 4 0 0 0-4 4v2"/>
  <circle cx="9" cy="7" r="4"/>
  {% elif name == "out_for_delivery" %}
  <path d="M12 17.5v-2.672a2 2 0 0 0-.586-1.414l-2.006-2.006a.5.5 0 0 1 .053-.754l3.116-2.337a.5.5 0 0 1 .716.123l1.113 1.67a2 2 0 0 0 1.664.89H17"/>
  <circle cx="16" cy="5" r="1" fill="currentColor"/>
  <circle cx="18.5" cy="17.5" r="3.5"/>
  <circle cx="5.5" cy="17.5" r="3.5"/>
  {% elif name == "delivered" %}
  <circle cx="12" cy="12" r="10"/>
  <path d="m16 9-5.5 5.5L8 12"/>
  {% elif name == "cancelled" %}
  <circle cx="12" cy="12" r="10"/>
  <path d="m15 9-6 6"/>
  <path d="m9 9 6 6"/>
  {% elif name == "returned" %}
  <path d="M9 14 4 9l5-5"/>
  <path d="M4 9h10.5a5.5 5.5 0 0 1 5.5 5.5 5.5 5.5 0 0 1-5.5 5.5H11"/>
  {% elif name == "arrow" %}
  <path d="M5 12h14"/>
  <path d="m12 5 7 7-7 7"/>
  {% endif %}
</svg>
{% endmacro %}
