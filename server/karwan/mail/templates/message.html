<!doctype html>
<html lang="{{ language }}">
<body style="margin: 0; padding: 16px; background: #f5f7fa">
  <div dir="{{ direction }}" style="max-width: 520px; margin: auto; overflow: hidden; border-radius: 16px; background: #fff; color: #111827; font: 15px/1.6 system-ui, Tahoma, sans-serif">
    <div style="padding: 16px 24px; background: #233e55; color: #fff; font-size: 18px; font-weight: 800">{{ app_name }}</div>
    <div style="padding: 8px 24px 24px">
      <p>{{ greeting }}</p>
      <p>{{ intro }}</p>
      <table style="width: 100%; border-collapse: collapse; font: inherit">
        {% for label, value in rows %}
        <tr style="border-top: 1px solid #e5e7eb">
          <td style="padding: 8px 0; color: #595a5c">{{ label }}</td>
          <td align="{{ 'left' if direction == 'rtl' else 'right' }}" style="padding: 8px 0; font-weight: 700">{{ value }}</td>
        </tr>
        {% endfor %}
      </table>
    </div>
  </div>
</body>
</html>
