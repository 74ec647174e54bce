// Each `phone` is in E.164.

export function buildCallUrl(phone) {
  return `tel:${phone}`;
}

/** iOS reads the `text` after an ampersand, Android after a question mark. */
export function buildSmsUrl(phone, { text, platform } = {}) {
  if (!text) {
    return `sms:${phone}`;
  }
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${phone}${separator}body=${encodeURIComponent(text)}`;
}

export function buildWhatsAppUrl(phone, text) {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text)}`;
}
