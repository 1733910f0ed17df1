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

/** Formats minor units that are not negative: "$1,450.00". */
export function formatAmount(priceCents: number, currency: string): string {
  return getCurrencyFormat(currency).format(priceCents / 10 ** getFractionDigitCount(currency));
}

/** Formats minor units as a change to the contract price: "+$1,450.00", "−$600.00" or "$0.00". */
export function formatPrice(priceCents: number, currency: string): string {
  const amount = formatAmount(Math.abs(priceCents), currency);
  if (priceCents === 0) return amount;
  return `${priceCents < 0 ? '−' : '+'}${amount}`;
}

/** Returns "$" for USD, "CA$" for CAD and "CHF" for CHF. */
export function getCurrencySymbol(currency: string): string {
  return getCurrencyFormat(currency)
    .format(0)
    .replace(/[\d.\s]/g, '');
}

/** Formats minor units as text to edit, which `parseAmount` reads back: "1450" or "-600.50". */
export function formatEditableAmount(priceCents: number, currency: string): string {
  const digitCount = getFractionDigitCount(currency);
  const amount = priceCents / 10 ** digitCount;
  return amount.toFixed(Number.isInteger(amount) ? 0 : digitCount);
}
