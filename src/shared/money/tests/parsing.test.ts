import { formatPrice } from '../amounts';
import { parseAmount } from '../parsing';

test.each([
  ['1450', 'USD', 145_000],
  ['1,450', 'USD', 145_000],
  ['$1,450.00', 'USD', 145_000],
  [' US$ 1,450.5 ', 'USD', 145_050],
  ['1450 usd', 'USD', 145_000],
  ['+$1,450.00', 'USD', 145_000],
  ['-600', 'USD', -60_000],
  ['−$600.00', 'USD', -60_000],
  ['$-600', 'USD', -60_000],
  ['($600)', 'USD', -60_000],
  ['-0', 'USD', 0],
  ['.5', 'USD', 50],
  ['600.', 'USD', 60_000],
  ['19.99', 'USD', 1999],
  ['1,234,567.89', 'USD', 123_456_789],
  ['１，４５０', 'USD', 145_000],
  ['$1,450', 'CAD', 145_000],
  ['1.450,50 €', 'EUR', 145_050],
  ['1\u202f450,50', 'EUR', 145_050],
  ['14,50', 'EUR', 1450],
  ['1.234.567', 'EUR', 123_456_700],
  ['CHF 1’450.50', 'CHF', 145_050],
  ['₹1,45,000', 'INR', 14_500_000],
  ['¥1,450', 'JPY', 1450],
  ['1.455', 'KWD', 1455],
])('"%s" in %s is %d minor units', (text, currency, priceCents) => {
  expect(parseAmount(text, currency)).toEqual({ priceCents });
});

test.each([
  ['1.450', 'USD', [145_000, 145]],
  ['-1.455', 'USD', [-145_500, -145]],
  ['1,450', 'KWD', [1450, 1_450_000]],
])('"%s" in %s is ambiguous', (text, currency, candidates) => {
  expect(parseAmount(text, currency)).toEqual({ error: 'Which amount do you mean?', candidates });
});

test.each([
  '',
  '-',
  'TBD',
  '1.5k',
  '€600',
  '400-600',
  '600-',
  '--600',
  '14,50,0',
  '1450.505',
  '1e3',
  '12 34',
])('"%s" is refused in USD', text => {
  expect(parseAmount(text, 'USD')).toEqual({ error: expect.stringContaining('amount in USD') });
});

test('an amount over the limit is refused', () => {
  expect(parseAmount('1,000,000,000', 'USD')).toEqual({ error: 'That amount is too large.' });
});

test.each(['USD', 'CAD', 'EUR', 'CHF', 'JPY', 'KWD'])(
  'a formatted amount in %s parses back',
  currency => {
    for (const priceCents of [0, 1, -5, 999, 1450, -145_000, 1_000_000, 99_999_999_999]) {
      expect(parseAmount(formatPrice(priceCents, currency), currency)).toEqual({ priceCents });
    }
  },
);
