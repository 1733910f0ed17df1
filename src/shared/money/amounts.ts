const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string): Intl.NumberFormat {
  const format =
    currencyFormats.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format;
}

/** Returns 2 for USD, 0 for JPY and 3 for KWD. */
export function getFractionDigitCount(currency: string): number {
  return getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits!;
}

/** Formats minor units as a change to the contract price: "+$1,450.00", "−$600.00" or "$0.00". */
export function formatPrice(priceCents: number, currency: string): string {
  const magnitude = Math.abs(priceCents) / 10 ** getFractionDigitCount(currency);
  const amount = getCurrencyFormat(currency).format(magnitude);
  if (priceCents === 0) return amount;
  return `${priceCents < 0 ? '−' : '+'}${amount}`;
}
