import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the end of the local day of `date`, with that day's UTC offset. */
export function toExpiresAt(date: Date): string {
  // `endOfDay` is an hour early where daylight saving time ends at midnight.
  const endMs = startOfDay(addDays(date, 1)).getTime() - 1;
  return format(endMs, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the calendar day that was picked, as a local date in any time zone. */
export function getExpiryDay(expiresAt: string): Date {
  return parseISO(expiresAt.slice(0, 'yyyy-MM-dd'.length));
}
