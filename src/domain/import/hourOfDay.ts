/** Converts to the 24-hour clock. `meridiem` is `a` or `p` in either case, or undefined on the 24-hour clock. */
export function getHourOfDay(clockHour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || clockHour > 12) return clockHour;
  return (clockHour % 12) + (meridiem === 'p' || meridiem === 'P' ? 12 : 0);
}
