import { limits } from '../api/generated/rules';
import { getCurrencySymbol, getFractionDigitCount } from './amounts';

export type ParsedAmount =
  | { priceCents: number }
  /** `candidates` are the readings of an ambiguous amount, in minor units. */
  | { error: string; candidates?: number[] };

/** Splits "-$1,450.00 USD" into the text before, the number and the text after. */
const AMOUNT_PATTERN = /^([^\d.,]*)([\d.,' ]*\d[.,]?)([^\d.,]*)$/;
/** Digits in groups of three, or of two and three as in India, around one kind of separator. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;

/** Returns the minor units that `number` means with `decimalMark`, or undefined if it is invalid. */
function readNumber(number: string, decimalMark: string, digitCount: number): number | undefined {
  const [whole = '', fraction = '', ...rest] = number.split(decimalMark);
  const isWholeValid = /^\d*$/.test(whole) || GROUPED_DIGITS_PATTERN.test(whole);
  const isFractionValid = /^\d*$/.test(fraction) && !/[1-9]/.test(fraction.slice(digitCount));
  if (rest.length > 0 || !isWholeValid || !isFractionValid) return undefined;
  return Number(whole.replace(/\D/g, '') + fraction.slice(0, digitCount).padEnd(digitCount, '0'));
}

/** Lists the different amounts that `number` can mean. */
function listReadings(number: string, digitCount: number): number[] {
  const pointReading = readNumber(number, '.', digitCount);
  const commaReading = readNumber(number, ',', digitCount);
  // The app writes "1,450" for a thousand and "1.450" only in a currency with three decimals.
  const isAppNotation = digitCount === 3 ? number.includes('.') : number.includes(',');
  if (isAppNotation && pointReading !== undefined) return [pointReading];
  // "1.455" is no amount of dollars and cents, but it is more likely a typing error than 1,455.
  const isThreeDecimals = /^[1-9]\d{0,2}\.\d{3}$/.test(number);
  const truncatedReading = isThreeDecimals
    ? readNumber(number.slice(0, number.length - 3 + digitCount), '.', digitCount)
    : undefined;
  const readings = [commaReading, pointReading ?? truncatedReading];
  return [...new Set(readings.filter(reading => reading !== undefined))];
}

/** Whether `unit` is empty or names `currency`, as "$", "US$" and "USD" do for USD. */
function isCurrencyUnit(unit: string, currency: string): boolean {
  const symbol = getCurrencySymbol(currency).toUpperCase();
  const sign = symbol.replace(/[A-Z]/g, '');
  const names = [currency, symbol, sign, currency.slice(0, 2) + sign, sign + currency];
  return unit === '' || names.includes(unit.toUpperCase());
}

/** Reads an amount as people type it, such as "1,450", "$1,450.00", "1.450,00", "-600" or "(600)". */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/^\s*\((.*)\)\s*$/, '-$1');
  const [, prefix = '', number = '', suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const unit = (prefix.replace(/[-+]/, '') + suffix).replace(/\s/g, '');
  const magnitudes = number ? listReadings(number, getFractionDigitCount(currency)) : [];
  if (magnitudes.length === 0 || !isCurrencyUnit(unit, currency))
    return { error: `Enter an amount in ${currency}, such as 1,450, or -600 for a credit.` };
  if (magnitudes.some(magnitude => magnitude > limits.priceCents))
    return { error: 'That amount is too large.' };
  const candidates = magnitudes.map(magnitude =>
    prefix.includes('-') ? 0 - magnitude : magnitude,
  );
  return candidates.length === 1
    ? { priceCents: candidates[0]! }
    : { error: 'Which amount do you mean?', candidates };
}
