/** Keeps the digits before any extension, and a plus sign. */
function getDialedNumber(phone: string): string {
  return phone.replace(/[a-z#].*/i, '').replace(/[^\d+]/g, '');
}

export function getCallUrl(phone: string): string {
  return `tel:${getDialedNumber(phone)}`;
}

/** iOS reads the text after "&", and Android after "?". */
export function getTextUrl(phone: string, text: string, platform: string): string {
  const query = text && `${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
  return `sms:${getDialedNumber(phone)}${query}`;
}
