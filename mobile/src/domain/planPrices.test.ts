import { formatPricePerMonth, getYearlySavingPercent } from './planPrices';

test.each([
  { yearly: 14.99, monthly: 1.99, expected: 37 },
  { yearly: 12.05, monthly: 2, expected: 49 },
  { yearly: 19.2, monthly: 2, expected: 20 },
  { yearly: 24, monthly: 2, expected: 0 },
  { yearly: 30, monthly: 2, expected: 0 },
  { yearly: 10, monthly: 0, expected: 0 },
])('$yearly a year against $monthly a month saves $expected%', ({ yearly, monthly, expected }) => {
  const percent = getYearlySavingPercent(
    { price: yearly, currencyCode: 'GBP' },
    { price: monthly, currencyCode: 'GBP' },
  );

  expect(percent).toBe(expected);
});

test('prices in different currencies have no saving', () => {
  expect(
    getYearlySavingPercent({ price: 15, currencyCode: 'GBP' }, { price: 300, currencyCode: 'JPY' }),
  ).toBe(0);
});

test('formatPricePerMonth uses the decimals of the currency', () => {
  expect(formatPricePerMonth({ price: 2500, currencyCode: 'JPY' })).toBe('¥208');
});
