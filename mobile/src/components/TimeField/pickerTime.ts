/** Returns a `Date` at the wall-clock time `minutes`, in a week without clock changes. */
export function toPickerTime(minutes: number): Date {
  return new Date(2024, 0, 15, 0, minutes);
}

/** Returns the minutes after midnight (0–1439) of a picked time. */
export function toMinutesOfDay(time: Date): number {
  return time.getHours() * 60 + time.getMinutes();
}
