import type { IsoDate } from './model';
import type { Network } from './network';

/** Returns the earliest holiday date that is on or after `fromDate`. */
export function findNextHolidayDate(
  holidays: Network['holidays'],
  fromDate: IsoDate,
): IsoDate | undefined {
  return [...holidays.keys()].filter(date => date >= fromDate).sort()[0];
}
