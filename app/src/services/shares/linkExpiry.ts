import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the end of the local day of `date`, with that day's UTC offset. */
export function toExpiresAt(date: Date): string {
  return format(endOfDay(date), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the calendar day that was picked, as a local date in any time zone. */
export function getExpiryDay(expiresAt: string): Date {
  return parseISO(expiresAt.slice(0, 'yyyy-MM-dd'.length));
}
