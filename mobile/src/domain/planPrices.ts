import { monthsInYear } from 'date-fns/constants';

export interface PlanPrice {
  /** In whole currency units. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

/** Absorbs the floating-point error that would round an exact 25% down to 24%. */
const PERCENT_EPSILON = 1e-9;

/** Returns the saving against 12 monthly payments, rounded down; 0 if none or not comparable. */
export function getYearlySavingPercent(yearly: PlanPrice, monthly: PlanPrice): number {
  if (yearly.currencyCode !== monthly.currencyCode || monthly.price <= 0) {
    return 0;
  }
  const percent = 100 * (1 - yearly.price / (monthly.price * monthsInYear));
  return Math.max(0, Math.floor(percent + PERCENT_EPSILON));
}

/** Returns one twelfth of `yearly` in the device's number format: "$1.25". */
export function formatPricePerMonth(yearly: PlanPrice): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: yearly.currencyCode,
    currencyDisplay: 'narrowSymbol',
  }).format(yearly.price / monthsInYear);
}
