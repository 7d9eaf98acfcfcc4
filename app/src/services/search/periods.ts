import type { SearchCriteria } from '@hayloft/contract/search';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

type ModifiedRange = Pick<SearchCriteria, 'modifiedFrom' | 'modifiedTo'>;
type Day = Date | string | number;

/** A value of the Modified filter: whole days in the phone's time zone. */
export interface Period {
  title: string;
  range: ModifiedRange;
}

export function formatDay(day: Day): string {
  return format(day, 'MMM d, yyyy');
}

export function listPresetPeriods(nowMs: number): Period[] {
  const oneYearAgo = subYears(nowMs, 1);
  return [
    createPeriod('Today', nowMs),
    createPeriod('Last 7 days', subDays(nowMs, 6)),
    createPeriod('Last 30 days', subDays(nowMs, 29)),
    createPeriod('This year', startOfYear(nowMs)),
    createPeriod('Last year', startOfYear(oneYearAgo), endOfYear(oneYearAgo)),
  ];
}

/** Accepts the two days in either order. Returns undefined when neither is set. */
export function createCustomPeriod({
  modifiedFrom,
  modifiedTo,
}: ModifiedRange): Period | undefined {
  if (modifiedFrom && modifiedTo) {
    const [firstDay, lastDay] =
      modifiedFrom <= modifiedTo ? [modifiedFrom, modifiedTo] : [modifiedTo, modifiedFrom];
    return createPeriod(`${formatDay(firstDay)} – ${formatDay(lastDay)}`, firstDay, lastDay);
  }
  if (modifiedFrom) return createPeriod(`Since ${formatDay(modifiedFrom)}`, modifiedFrom);
  if (modifiedTo) return createPeriod(`Until ${formatDay(modifiedTo)}`, undefined, modifiedTo);
  return undefined;
}

function createPeriod(title: string, firstDay?: Day, lastDay?: Day): Period {
  return {
    title,
    range: {
      modifiedFrom: firstDay ? startOfDay(firstDay).toISOString() : undefined,
      modifiedTo: lastDay ? endOfDay(lastDay).toISOString() : undefined,
    },
  };
}
