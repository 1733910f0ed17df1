import { findLinks } from '../domain/links';

test.each([
  ['See https://example.com/a?b=1&c=2.', 'https://example.com/a?b=1&c=2'],
  ['(see http://example.com/a)', 'http://example.com/a'],
  ['https://example.com/Truss_(roof), then', 'https://example.com/Truss_(roof)'],
  ['HTTPS://example.com', 'https://example.com'],
  ['Order www.example.com/faucet today', 'https://www.example.com/faucet'],
  ['It is on example.com.', 'https://example.com'],
  ['Ask <sam@example.com>', 'mailto:sam@example.com'],
  ['Call 415-555-0134.', 'tel:4155550134'],
  ['Call (415) 555-0134', 'tel:4155550134'],
  ['Call +44 20 7946 0958', 'tel:+442079460958'],
])('%j links to %s', (text, expectedUrl) => {
  expect(findLinks(text).map(link => link.url)).toEqual([expectedUrl]);
});

test.each([
  '2x4, 3/4" and 12.5x3.25',
  'Cut at 36 120 144 1200',
  'Sheet A-101, faucet K-596-VS, model 100-234-5678',
  'PO 415-555-0134-2, SKU 1002345678',
  'Tile is done.It looks good',
  'See plan.zip and rev.pdf',
  'ftp://example.com https://...',
])('%j has no link', text => {
  expect(findLinks(text)).toEqual([]);
});
