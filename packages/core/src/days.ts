import {format, parseISO} from 'date-fns';
import {formatInTimeZone, getTimezoneOffset} from 'date-fns-tz';

// A day is YYYY-MM-DD text. Stepping and weekdays use UTC, which has no clock changes.
const DAY_MS = 86_400_000;

export const dayAt = (instant: number, timeZone: string) =>
  formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');

export const isKnownZone = (timeZone: string) => !Number.isNaN(getTimezoneOffset(timeZone));

export const offsetOf = (timeZone: string) => formatInTimeZone(Date.now(), timeZone, 'xxx');

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay();

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const weekdayName = (weekday: number) =>
  ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'][weekday]!;

/** Oldest first. */
export const daysEnding = (last: string, count: number) =>
  Array.from({length: count}, (_, index) => addDays(last, index + 1 - count));

/** Monday to Sunday. */
export const weekOf = (day: string) => daysEnding(addDays(day, (7 - weekdayOf(day)) % 7), 7);

/** "3 April 1950", unless another date-fns pattern is given. */
export const dayInWords = (day: string, pattern = 'd MMMM yyyy') => format(parseISO(day), pattern);

/** "today", "yesterday", "tomorrow", or else the date. */
export function dayFrom(today: string, day: string, pattern = 'd MMMM') {
  const offset = Math.round((Date.parse(day) - Date.parse(today)) / DAY_MS);
  return ['yesterday', 'today', 'tomorrow'][offset + 1] ?? dayInWords(day, pattern);
}
